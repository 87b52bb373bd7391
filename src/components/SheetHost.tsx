import { noop } from 'es-toolkit/function/noop';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** The ids of the open sheets, the top one last, and their setter. */
const OpenSheetsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], noop]);

/** Shows sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <OpenSheetsContext value={[openIds, setOpenIds]}>
      <Portal.Host>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OpenSheetsContext>
  );
}

/** Registers the calling sheet as open, and returns whether another one is open above it. */
export function useIsCoveredSheet(): boolean {
  const id = useId();
  const [openIds, setOpenIds] = useContext(OpenSheetsContext);
  useEffect(() => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOpenIds]);
  return openIds.slice(0, -1).includes(id);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
