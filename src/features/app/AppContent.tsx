import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import { selectStorageStatus } from '../../application/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../application/hooks';
import { startWatchers } from '../../application/launch';
import { selectLanguage, selectPreferences } from '../../application/selectors/records';
import { SheetHost } from '../../components/SheetHost';
import { ToastProvider } from '../../components/Toast';
import { LanguageContext } from '../../locales/hooks';
import { StackNavigator } from '../../navigation/StackNavigator';
import { navigationThemes } from '../../theme/navigationThemes';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { MockExpiryWatcher } from '../mockExam/MockExpiryWatcher';
import { ReminderWatcher } from '../reminders/ReminderWatcher';
import { NewerVersionScreen } from './NewerVersionScreen';
import { WriteFailureSheet } from './WriteFailureSheet';

function RunningApp(): ReactNode {
  const dispatch = useAppDispatch();
  const { dark } = useTheme();
  useEffect(() => dispatch(startWatchers()), [dispatch]);

  return (
    <NavigationContainer theme={dark ? navigationThemes.dark : navigationThemes.light}>
      <ToastProvider>
        <SheetHost>
          <StackNavigator />
          <MockExpiryWatcher />
          <ReminderWatcher />
          <WriteFailureSheet />
        </SheetHost>
      </ToastProvider>
    </NavigationContainer>
  );
}

export function AppContent(): ReactNode {
  const deviceLanguage = useServices().getDeviceLanguage();
  const language = useAppSelector((state) => selectLanguage(state, deviceLanguage));
  const appearance = useAppSelector((state) => selectPreferences(state).appearance);
  const hasNewerData = useAppSelector((state) => selectStorageStatus(state) === 'newerVersion');
  return (
    <LanguageContext value={language}>
      <ThemeProvider appearance={appearance}>
        {hasNewerData ? <NewerVersionScreen /> : <RunningApp />}
      </ThemeProvider>
    </LanguageContext>
  );
}
