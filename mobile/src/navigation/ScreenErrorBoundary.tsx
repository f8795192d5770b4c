import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Confines a rendering error to one screen. Without a boundary, React Native ends the app. */
export class ScreenErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <View className="flex-1 justify-center bg-background">
        <EmptyState icon="alert-circle-outline" tone="danger" title="This screen ran into a problem">
          <Button label="Retry" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}
