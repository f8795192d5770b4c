import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { View } from 'react-native';

/** `sheetIds` lists the open sheets from bottom to top. */
type SheetStack = { sheetIds: string[]; setSheetIds?: Dispatch<SetStateAction<string[]>> };

const SheetStackContext = createContext<SheetStack>({ sheetIds: [] });

type Props = { children: ReactNode };

/** Draws the open sheets of `children` above them, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: Props): ReactNode {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <PortalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Lists the calling component as an open sheet while it is mounted. A sheet that opens later covers it. */
export function useSheetRegistration(): { isCovered: boolean } {
  const { sheetIds, setSheetIds } = use(SheetStackContext);
  const sheetId = useId();

  useEffect(() => {
    setSheetIds?.((ids) => [...ids, sheetId]);
    return () => setSheetIds?.((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}
