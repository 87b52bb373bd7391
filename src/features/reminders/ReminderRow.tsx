import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { useAppDispatch, useAppSelector, useServices } from '../../application/hooks';
import { updateReminder } from '../../application/reminderThunks';
import { selectReminder } from '../../application/selectors/reminders';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RowIcon } from '../../components/RowIcon';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { formatTimeOfDay } from './formatTimeOfDay';
import { TimePicker } from './TimePicker';
import { useReminderSwitch } from './useReminderSwitch';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector(selectReminder);
  const { permissionDenied, toggleReminder } = useReminderSwitch();
  const [sheetOpen, setSheetOpen] = useState(false);

  function closeSheet(): void {
    setSheetOpen(false);
  }

  return (
    <>
      <ListRow
        leading={
          permissionDenied ? <RowIcon icon={BellOff} color="warning" /> : <RowIcon icon={Bell} />
        }
        title={t('reminder.title')}
        subtitle={permissionDenied ? t('reminder.denied.title') : undefined}
        value={reminder.enabled ? formatTimeOfDay(reminder, language) : t('reminder.off')}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <Sheet
          title={t('reminder.title')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <ListGroup>
            <ListRow
              title={t('reminder.daily')}
              subtitle={t('reminder.description')}
              checked={reminder.enabled}
              onPress={toggleReminder}
            />
          </ListGroup>
          {permissionDenied && <PermissionDeniedNotice />}
          {reminder.enabled && !permissionDenied && (
            <TimePicker time={reminder} onChange={(time) => dispatch(updateReminder(time))} />
          )}
        </Sheet>
      )}
    </>
  );
}

function PermissionDeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useAnnouncement(t('reminder.denied.title'));
  return (
    <>
      <Callout
        icon={BellOff}
        color="warning"
        title={t('reminder.denied.title')}
        message={t('reminder.denied.message')}
      />
      <Button
        variant="tonal"
        label={t('reminder.denied.openSettings')}
        onPress={() => Linking.openSettings().catch(crashReporter.recordError)}
      />
    </>
  );
}
