import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FigureView } from '../../components/figures/FigureView';
import { SwatchStrip } from '../../components/figures/SwatchStrip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Flashcard } from '../../content/types';
import { useLanguage } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { figureColors, radius, spacing } from '../../theme/tokens';

/** A share of the window's height, which leaves the answer in view. */
const FIGURE_HEIGHT_RATIOS = { regular: 0.34, compact: 0.29 };

const TEXT_VARIANTS = {
  regular: { title: 'heading', answer: 'longStem', description: 'body' },
  compact: { title: 'subheading', answer: 'body', description: 'detail' },
} as const;

type CardBackProps = Readonly<{ card: Flashcard; size: keyof typeof TEXT_VARIANTS }>;

/** The whole back of a card. Its swatch or figure takes any height that the text leaves. */
export const CardBack = memo(function CardBack({ card, size }: CardBackProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const maxFigureHeight = useWindowDimensions().height * FIGURE_HEIGHT_RATIOS[size];
  const variants = TEXT_VARIANTS[size];
  const textOnly = card.swatchHex === null && !card.figure;

  return (
    <View style={styles.back}>
      {card.swatchHex !== null && <SwatchStrip colors={[card.swatchHex]} style={styles.swatch} />}
      {card.figure && (
        <View accessibilityIgnoresInvertColors style={styles.figure}>
          <FigureView figure={card.figure} language={language} maxHeight={maxFigureHeight} />
        </View>
      )}
      <View
        style={[
          styles.texts,
          size === 'compact' && styles.compactTexts,
          textOnly && size === 'regular' && styles.spaciousTexts,
        ]}
      >
        <Row style={styles.titleRow}>
          <Text
            variant={variants.title}
            color={textOnly ? 'secondaryText' : 'text'}
            style={styles.wrapping}
          >
            {card.front[language]}
          </Text>
          {card.reading && (
            <Text variant="detail" color="secondaryText" style={styles.wrapping}>
              {card.reading[language]}
            </Text>
          )}
        </Row>
        <View style={styles.divider} />
        <Row spread>
          <Text variant={variants.answer} bold style={styles.wrapping}>
            {card.back[language]}
          </Text>
          {card.colorNotation !== undefined && (
            <Text variant={variants.description} color="secondaryText" bold>
              {card.colorNotation}
            </Text>
          )}
        </Row>
        {card.description && (
          <Text variant={variants.description} color="secondaryText">
            {card.description[language]}
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  back: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
  swatch: { flexGrow: 1, minHeight: 140, padding: spacing.xl, borderRadius: radius.button },
  figure: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: figureColors.background,
  },
  texts: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  compactTexts: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  spaciousTexts: { gap: spacing.lg },
  titleRow: { flexWrap: 'wrap', alignItems: 'baseline' },
  wrapping: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: palette.outline },
}));
