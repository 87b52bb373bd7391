import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Flashcard } from '../../content/types';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { getFrontFontSize } from './frontFontSize';
import { StatusPill, type DisplayStatus } from './StatusPill';

/** On each side: the screen margin, the card padding, and 2 points for the border and rounding. */
const HORIZONTAL_INSETS = 2 * (2 * spacing.edge + 2);
const LINE_HEIGHT_RATIO = 1.35;

type CardFrontProps = Readonly<{ card: Flashcard; status: DisplayStatus }>;

/** The front of a card in a session. The reading is shown because two names differ only by it. */
export const CardFront = memo(function CardFront({ card, status }: CardFrontProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const textWidth = Math.min(width, sizes.contentWidth) - HORIZONTAL_INSETS;
  const fontSize = getFrontFontSize(card.front[language], textWidth, fontScale);
  return (
    <View style={styles.front}>
      <Row spread style={styles.topRow}>
        <Text variant="detail" color="mutedText" bold>
          {t(`common.decks.${card.deck}`)}
        </Text>
        <StatusPill status={status} />
      </Row>
      <View style={styles.center}>
        <Text bold centered style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}>
          {card.front[language]}
        </Text>
        {card.reading && (
          <Text centered color="secondaryText">
            {card.reading[language]}
          </Text>
        )}
      </View>
      <Text centered color="mutedText">
        {t(`flashcards.session.prompts.${card.deck}`)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  front: { flexGrow: 1, gap: spacing.md, padding: spacing.edge },
  topRow: { minHeight: 26 },
  center: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
});
