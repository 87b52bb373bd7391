import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../locales/hooks';
import { radius, sizes, spacing } from '../../theme/tokens';

type FlagButtonProps = Readonly<{ flagged: boolean; onToggle: () => void }>;

export function FlagButton({ flagged, onToggle }: FlagButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={flagged}
      onPress={() => onToggle()}
      style={styles.button}
    >
      {flagged ? (
        <Pill icon={Flag} color="warning" label={t('mockExam.states.flagged')} />
      ) : (
        <Pill icon={Flag} label={t('mockExam.question.flag')} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
