import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import type { MockCounts } from '../../domain/mockItems';
import { useTranslation } from '../../locales/hooks';
import { radius, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const STATE_COLORS = { answered: 'primary', unanswered: 'error', flagged: 'warning' } as const;

type SubmitSheetProps = Readonly<{
  counts: MockCounts;
  onConfirm: () => void;
  onCancel: () => void;
}>;

export function SubmitSheet({ counts, onConfirm, onCancel }: SubmitSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('mockExam.submit.title')}
      message={t(counts.unanswered > 0 ? 'mockExam.submit.incomplete' : 'mockExam.submit.complete')}
      confirmLabel={t('mockExam.submit.confirm')}
      cancelLabel={t('mockExam.keepGoing')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <View style={styles.tiles}>
        <CountTile state="answered" count={counts.answered} />
        <CountTile state="unanswered" count={counts.unanswered} />
        <CountTile state="flagged" count={counts.flagged} />
      </View>
    </ConfirmSheet>
  );
}

function CountTile({
  state,
  count,
}: Readonly<{ state: keyof MockCounts; count: number }>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const color = count > 0 ? STATE_COLORS[state] : 'secondaryText';
  const backgroundColor =
    count > 0 ? palette[`${STATE_COLORS[state]}Container`] : palette.background;
  return (
    <View
      accessible
      aria-label={t(`mockExam.navigator.${state}`, { count })}
      style={[styles.tile, { backgroundColor }]}
    >
      <Text variant="title" color={color}>
        {count}
      </Text>
      <Text variant="label" color={color} bold centered style={styles.label}>
        {t(`mockExam.states.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.option,
  },
  // Gives the tiles equal widths, until larger text makes them wrap.
  label: { minWidth: 86 },
});
