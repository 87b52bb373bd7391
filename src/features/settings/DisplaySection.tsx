import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectPreferences } from '../../application/selectors/records';
import { updatePreferences } from '../../application/settingsThunks';
import { LANGUAGES } from '../../domain/language';
import { APPEARANCES } from '../../domain/settings';
import { useTranslation } from '../../locales/hooks';
import { PickerRow } from './PickerRow';
import { SettingsSection } from './SettingsSection';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <SettingsSection title={t('settings.sections.display')}>
      <PickerRow
        icon={Moon}
        title={t('settings.appearance.title')}
        note={t('settings.appearance.note')}
        values={APPEARANCES}
        selectedValue={preferences.appearance}
        getLabel={(appearance) => t(`settings.appearance.options.${appearance}`)}
        onChange={(appearance) => dispatch(updatePreferences({ appearance }))}
      />
      <PickerRow
        icon={Languages}
        title={t('settings.language.title')}
        note={t('settings.language.note')}
        values={LANGUAGE_OPTIONS}
        selectedValue={preferences.language}
        getLabel={(language) => t(`settings.language.options.${language}`)}
        onChange={(language) => dispatch(updatePreferences({ language }))}
      />
    </SettingsSection>
  );
}
