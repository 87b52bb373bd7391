import Award from 'lucide-react-native/icons/award';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { CorrectIcon } from '../../components/CorrectIcon';
import { SwatchStrip } from '../../components/figures/SwatchStrip';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import type { SessionAnswer } from '../../domain/session';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { ReportButton } from '../report/ReportButton';

const OUTCOME_ICONS = {
  mastered: { icon: Award, color: 'success' },
  missed: { icon: RotateCcw, color: 'warning' },
  known: { icon: CorrectIcon, color: 'success' },
} as const;

type SummarySectionProps = Readonly<{
  outcome: keyof typeof OUTCOME_ICONS;
  answers: readonly SessionAnswer[];
}>;

export function SummarySection({ outcome, answers }: SummarySectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const catalog = useAppSelector(selectCatalog);
  if (answers.length === 0) return null;

  const { icon, color } = OUTCOME_ICONS[outcome];
  const cards = answers.map(({ itemId }) => catalog.getFlashcard(itemId));
  return (
    <>
      <SectionLabel>
        {t(`flashcards.summary.sections.${outcome}`, { count: cards.length })}
      </SectionLabel>
      <ListGroup>
        {cards.map(({ id, front, back, swatchHex }) => (
          <Row key={id} gap={0} style={styles.row}>
            <View style={styles.card}>
              <ListRow
                leading={
                  swatchHex === null ? (
                    <IconTile icon={icon} color={palette[color]} />
                  ) : (
                    <SwatchStrip colors={[swatchHex]} style={styles.swatch} />
                  )
                }
                title={front[language]}
                subtitle={back[language]}
              />
            </View>
            <ReportButton itemId={id} />
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  card: { flex: 1 },
  swatch: { width: 44, height: 44, padding: spacing.xs },
});
