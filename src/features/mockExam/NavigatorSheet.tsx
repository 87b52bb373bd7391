import { chunk } from 'es-toolkit/array/chunk';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MockItem } from '../../application/selectors/mockExam';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { countMockItems } from '../../domain/mockItems';
import { useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const CELL_PADDING = 3;
/** Below this window width, six columns would be narrower than a touch target. */
const SIX_COLUMN_MIN_WIDTH = 6 * (sizes.touchTarget + 2 * CELL_PADDING) + 2 * spacing.edge;

type NavigatorSheetProps = Readonly<{
  items: readonly MockItem[];
  currentItem: MockItem;
  onShowQuestion: (questionId: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}>;

export function NavigatorSheet({
  items,
  currentItem,
  onShowQuestion,
  onSubmit,
  onClose,
}: NavigatorSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const columnCount = useWindowDimensions().width < SIX_COLUMN_MIN_WIDTH ? 5 : 6;
  const counts = countMockItems(items);
  return (
    <Sheet
      title={t('mockExam.navigator.title')}
      onClose={onClose}
      footer={<Button label={t('mockExam.submit.label')} onPress={onSubmit} />}
    >
      <Row gap={spacing.md} style={styles.legend}>
        <LegendEntry label={t('mockExam.navigator.answered', { count: counts.answered })}>
          <View style={[styles.legendMarker, styles.answered, { borderColor: palette.primary }]} />
        </LegendEntry>
        <LegendEntry label={t('mockExam.navigator.unanswered', { count: counts.unanswered })}>
          <View
            style={[styles.legendMarker, styles.unanswered, { borderColor: palette.mutedText }]}
          />
        </LegendEntry>
        <LegendEntry label={t('mockExam.navigator.flagged', { count: counts.flagged })}>
          <Flag size={14} color={palette.warning} />
        </LegendEntry>
      </Row>
      <View style={styles.grid}>
        {chunk(items, columnCount).map((rowItems, rowIndex) => (
          <Row key={rowIndex} gap={0}>
            {rowItems.map((item) => (
              <View
                key={item.question.id}
                style={[styles.cell, { width: `${100 / columnCount}%` }]}
              >
                <QuestionButton
                  item={item}
                  current={item === currentItem}
                  onPress={() => onShowQuestion(item.question.id)}
                />
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Sheet>
  );
}

function LegendEntry({
  label,
  children,
}: Readonly<{ label: string; children: ReactNode }>): ReactNode {
  return (
    <Row gap={spacing.xs}>
      {children}
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

type QuestionButtonProps = Readonly<{ item: MockItem; current: boolean; onPress: () => void }>;

function QuestionButton({ item, current, onPress }: QuestionButtonProps): ReactNode {
  const { position, answer, flagged } = item;
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const answerState = answer ? 'answered' : 'unanswered';
  const numberColor = answer ? 'primary' : 'secondaryText';
  const labelParts = [
    t('mockExam.question.title', { position }),
    t(`mockExam.states.${answerState}`),
    ...(flagged ? [t('mockExam.states.flagged')] : []),
  ];
  return (
    <>
      <Touchable
        aria-label={labelParts.join(', ')}
        aria-selected={current}
        onPress={onPress}
        style={[styles.button, current ? styles.current : styles[answerState]]}
      >
        <Text bold={current || answer !== undefined} color={current ? 'onPrimary' : numberColor}>
          {position}
        </Text>
      </Touchable>
      {flagged && (
        <View style={styles.flagBadge}>
          <Flag size={10} strokeWidth={3} color={palette.onPrimary} />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  legend: { flexWrap: 'wrap' },
  legendMarker: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
  grid: { marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.option,
    borderWidth: 1,
  },
  unanswered: { borderStyle: 'dashed', borderColor: palette.outlineStrong },
  answered: { backgroundColor: palette.primaryContainer, borderColor: palette.primaryContainer },
  current: { backgroundColor: palette.primary, borderColor: palette.primary },
  flagBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.warning,
    pointerEvents: 'none',
  },
}));
