import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useServices } from '../../application/hooks';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { translators } from '../../locales/translators';
import { ThemeProvider } from '../../theme/ThemeProvider';

/** Follows the device's language and appearance, because the store may be what failed. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = translators[useServices().getDeviceLanguage()];
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <EmptyState icon={RotateCcw} title={t('app.crash.title')} message={t('app.crash.message')}>
          <Button label={t('app.crash.restart')} onPress={resetErrorBoundary} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
