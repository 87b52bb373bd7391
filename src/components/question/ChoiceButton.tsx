import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../locales/hooks';
import { radius, sizes, spacing, type ColorRole } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { CorrectIcon } from '../CorrectIcon';
import { SwatchStrip } from '../figures/SwatchStrip';
import type { IconComponent } from '../iconType';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsShortWindow } from '../useIsShortWindow';
import { ChoiceBadge } from './ChoiceBadge';
import { describeColor } from './colorDescription';
import { CHOICE_BORDER_WIDTH, CHOICE_PADDING } from './choiceLayout';
import { useIsUpcomingQuestion } from './QuestionPager';

export type ChoiceState = 'idle' | 'selected' | 'correct' | 'wrong' | 'dimmed';

type ChoiceAppearance = Readonly<{
  background: ColorRole;
  accent?: ColorRole;
  icon?: IconComponent;
}>;

const APPEARANCES: Record<ChoiceState, ChoiceAppearance> = {
  idle: { background: 'surfaceInset' },
  dimmed: { background: 'surfaceInset' },
  selected: { background: 'primaryContainer', accent: 'primary' },
  correct: { background: 'successContainer', accent: 'success', icon: CorrectIcon },
  wrong: { background: 'errorContainer', accent: 'error', icon: X },
};

type ChoiceButtonProps = Readonly<{
  choiceIndex: number;
  displayIndex: number;
  columnCount: 1 | 2;
  label: string;
  swatches?: readonly string[];
  state: ChoiceState;
  disabled: boolean;
  onChoose?: (choiceIndex: number) => void;
}>;

export const ChoiceButton = memo(function ChoiceButton({
  choiceIndex,
  displayIndex,
  columnCount,
  label,
  swatches,
  state,
  disabled,
  onChoose,
}: ChoiceButtonProps): ReactNode {
  const { t } = useTranslation();
  const upcoming = useIsUpcomingQuestion();
  const palette = usePalette();
  const { background, accent, icon } = APPEARANCES[state];
  const shortWindow = useIsShortWindow();
  const textVariant = shortWindow && columnCount === 1 ? 'detail' : 'body';
  const letter = 'ABCD'.charAt(displayIndex);
  const revealed = state !== 'idle' && state !== 'selected';
  const spokenLabel =
    swatches && !revealed ? swatches.map((color) => describeColor(color, t)).join('; ') : label;
  const outcome =
    state === 'correct' || state === 'wrong' ? [t(`question.choiceOutcome.${state}`)] : [];

  return (
    <Touchable
      testID={upcoming ? undefined : `answer-option-${displayIndex}`}
      aria-label={[letter, spokenLabel, ...outcome].join(', ')}
      aria-selected={state === 'selected'}
      disabled={disabled}
      onPress={() => onChoose?.(choiceIndex)}
      style={[
        styles.button,
        shortWindow && styles.compactButton,
        columnCount === 2 && styles.halfWidth,
        accent && styles.accentedButton,
        { backgroundColor: palette[background], borderColor: palette[accent ?? 'outline'] },
      ]}
    >
      <ChoiceBadge letter={letter} accent={accent} icon={icon} />
      <View
        style={[
          styles.content,
          !shortWindow && styles.paddedContent,
          swatches && styles.swatchContent,
        ]}
      >
        {swatches && <SwatchStrip colors={swatches} style={styles.swatches} />}
        {(!swatches || revealed) && (
          <Text
            variant={swatches ? 'label' : textVariant}
            bold={state === 'correct'}
            color={state === 'dimmed' ? 'mutedText' : 'text'}
          >
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: CHOICE_PADDING,
    minHeight: sizes.option,
    borderRadius: radius.option,
    // The padding absorbs the difference in border width, so that the label never moves.
    borderWidth: CHOICE_BORDER_WIDTH - 1,
    paddingHorizontal: CHOICE_PADDING + 1,
    paddingVertical: spacing.xs,
  },
  compactButton: { minHeight: sizes.touchTarget },
  // Two fit on a line beside their gap, and grow to fill it.
  halfWidth: { width: '40%' },
  accentedButton: {
    borderWidth: CHOICE_BORDER_WIDTH,
    paddingHorizontal: CHOICE_PADDING,
    paddingVertical: spacing.xs - 1,
  },
  content: { flex: 1 },
  paddedContent: { paddingVertical: 3 },
  // The swatches shrink to make room for their name, so that the options keep their positions.
  swatchContent: { minHeight: 82, paddingVertical: 2 },
  swatches: { flexGrow: 1, minHeight: 38, marginVertical: 2 },
});
