import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

type Props = { children: ReactNode };

/** Draws the open sheets of `children` above them, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: Props): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = use(SetSheetCountContext);

  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}
