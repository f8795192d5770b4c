import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

type Props = { children: ReactNode };

/** Lets the pitch grow to fill the screen, and scrolls only when its minimum height does not fit. */
export function PitchScrollView({ children }: Props): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
