import { noop } from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Shows sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <Portal.Host>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetOpenCountContext>
  );
}

export function useSheetRegistration(): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
