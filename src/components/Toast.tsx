import { noop } from 'es-toolkit/function/noop';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../theme/tokens';
import { Text } from './Text';
import { announceMessage } from './useAnnouncement';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(noop);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Shows toasts below the header, where they never cover a pinned button. */
export function ToastProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState({ id: 0, message: '', visible: false });
  const showToast = useCallback((message: string) => {
    setToast(({ id }) => ({ id: id + 1, message, visible: true }));
    announceMessage(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <Snackbar
        key={toast.id}
        visible={toast.visible}
        duration={TOAST_DURATION_MS}
        onDismiss={() => setToast((current) => ({ ...current, visible: false }))}
        wrapperStyle={[styles.wrapper, { top: insets.top + sizes.button }]}
        style={styles.toast}
      >
        <Text color="background">{toast.message}</Text>
      </Snackbar>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  toast: { marginHorizontal: spacing.edge, borderRadius: radius.option },
});
