import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Flashcard } from '../../content/types';
import { useLanguage } from '../../locales/useLanguage';
import { sizes, spacing } from '../../theme/tokens';
import { getFrontFontSize } from './cardText';
import { StatusPill, type DisplayStatus } from './StatusPill';

/** The margin of the screen and the padding of the card, on both sides. */
const HORIZONTAL_INSETS = 4 * spacing.edge;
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
          <Text centered color="secondaryText" style={styles.reading}>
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
  reading: { fontSize: 17, lineHeight: 26 },
});
