import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeckSummary } from '../../application/selectors/flashcards';
import { Card } from '../../components/Card';
import { SwatchStrip } from '../../components/figures/SwatchStrip';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SessionCounts } from '../../domain/sessionStep';
import { useTranslation } from '../../locales/hooks';
import { deckColors } from '../../theme/deckColors';
import { sizes, spacing } from '../../theme/tokens';
import { CardListButton } from './CardListButton';

const STRIP_HEIGHT = 62;

type DeckCardProps = Readonly<{
  summary: DeckSummary;
  /** The counts of this deck's paused session, if it has one. */
  pausedCounts: SessionCounts | undefined;
  onPress: () => void;
}>;

export function DeckCard({ summary, pausedCounts, onPress }: DeckCardProps): ReactNode {
  const { t } = useTranslation();
  const { deck, dueCount } = summary;
  const { seenCount, masteredCount, totalCount } = summary.coverage;
  const name = t(`common.decks.${deck}`);
  const subtitle = pausedCounts
    ? t('flashcards.deck.resume', {
        position: pausedCounts.nextPosition,
        total: pausedCounts.totalCount,
      })
    : t('flashcards.deck.seen', { seen: seenCount, total: totalCount });
  const dueLabel = dueCount > 0 && t('flashcards.deck.due', { count: dueCount });
  const masteredLabel = t('flashcards.deck.mastered', { count: masteredCount });

  return (
    <Card variant="flush">
      <Touchable
        aria-label={compact([name, subtitle, dueLabel, masteredLabel]).join(', ')}
        onPress={() => onPress()}
      >
        <SwatchStrip hairline={false} colors={deckColors[deck]} style={styles.strip} />
        <View style={styles.body}>
          <Row spread style={styles.titleRow}>
            <View style={styles.titles}>
              <Text variant="subheading">{name}</Text>
              <Text
                variant="detail"
                bold={pausedCounts !== undefined}
                color={pausedCounts ? 'primary' : 'secondaryText'}
              >
                {subtitle}
              </Text>
            </View>
            {dueLabel && <Pill label={dueLabel} />}
          </Row>
          <Row gap={spacing.md}>
            <ProgressBar
              value={masteredCount}
              secondaryValue={seenCount}
              total={totalCount}
              style={styles.progress}
            />
            <Text variant="label" color="secondaryText" style={styles.masteredLabel}>
              {masteredLabel}
            </Text>
          </Row>
        </View>
      </Touchable>
      <View style={styles.listButton}>
        <CardListButton deck={deck} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, padding: 0, borderRadius: 0 },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { paddingRight: sizes.touchTarget - spacing.md },
  titles: { flexShrink: 1 },
  masteredLabel: { minWidth: 76, textAlign: 'right' },
  progress: { flex: 1 },
  listButton: { position: 'absolute', top: STRIP_HEIGHT + spacing.md, right: spacing.xs },
});
