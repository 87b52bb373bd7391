import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwatchStrip } from '../../components/figures/SwatchStrip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Flashcard } from '../../content/types';
import type { CardStatus } from '../../domain/cardStatus';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { figureColors, radius, sizes, spacing } from '../../theme/tokens';
import { CardBack } from './CardBack';
import { StatusPill } from './StatusPill';

const MAX_SHORT_NAME_LENGTH = 5;
/** Both faces of a grid card have this height, so that a flip does not move the grid. */
const GRID_CARD_HEIGHT = 144;

type FaceProps = Readonly<{ card: Flashcard }>;
type FrontProps = FaceProps & Readonly<{ status: CardStatus }>;

export function GridFront({ card, status }: FrontProps): ReactNode {
  const language = useLanguage();
  const name = card.front[language];
  return (
    <View style={styles.gridFront}>
      <Text variant={name.length > MAX_SHORT_NAME_LENGTH ? 'subheading' : 'heading'} centered>
        {name}
      </Text>
      <Text variant="detail" color="secondaryText" centered>
        {card.reading?.[language]}
      </Text>
      <View style={styles.gridStatus}>
        <StatusPill status={status} />
      </View>
    </View>
  );
}

export function GridBack({ card }: FaceProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.gridBack}>
      {card.swatchHex === null ? (
        <View style={[styles.swatch, styles.missingSwatch]}>
          <Text variant="label" centered style={styles.missingSwatchLabel}>
            {t('flashcards.noSwatch')}
          </Text>
        </View>
      ) : (
        <SwatchStrip colors={[card.swatchHex]} style={styles.swatch} />
      )}
      <View style={styles.gridTexts}>
        <Text variant="detail" bold>
          {card.front[language]}
        </Text>
        <View style={styles.besideReportButton}>
          <Text variant="label">{card.back[language]}</Text>
          <Text variant="label" color="secondaryText">
            {card.colorNotation}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function RowFront({ card, status }: FrontProps): ReactNode {
  const language = useLanguage();
  return (
    <Row style={styles.rowFront}>
      <View style={styles.rowTexts}>
        <Text variant={card.reading ? 'subheading' : 'heading'}>{card.front[language]}</Text>
        {card.reading && (
          <Text variant="detail" color="secondaryText">
            {card.reading[language]}
          </Text>
        )}
      </View>
      <StatusPill status={status} />
    </Row>
  );
}

export function RowBack({ card }: FaceProps): ReactNode {
  return (
    <View style={styles.aboveReportButton}>
      <CardBack card={card} size="compact" />
    </View>
  );
}

const styles = StyleSheet.create({
  gridFront: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: GRID_CARD_HEIGHT,
    padding: spacing.sm,
  },
  gridStatus: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  gridBack: { flexGrow: 1, gap: spacing.xs, minHeight: GRID_CARD_HEIGHT, padding: 6 },
  swatch: { flexGrow: 1, minHeight: 52, padding: spacing.sm, borderRadius: radius.option },
  missingSwatch: { justifyContent: 'center', backgroundColor: figureColors.background },
  missingSwatchLabel: { color: figureColors.secondaryText },
  gridTexts: { paddingLeft: 6 },
  besideReportButton: { paddingRight: sizes.touchTarget - spacing.lg },
  rowFront: {
    flexGrow: 1,
    minHeight: 72,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.md,
  },
  rowTexts: { flex: 1 },
  aboveReportButton: { paddingBottom: spacing.edge },
});
