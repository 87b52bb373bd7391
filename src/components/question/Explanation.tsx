import BookMarked from 'lucide-react-native/icons/book-marked';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { hasAnnotatedFigure } from '../../content/annotatedFigure';
import type { Question } from '../../content/types';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { usePalette } from '../../theme/usePalette';
import { Row } from '../Row';
import { Text } from '../Text';
import { ZoomableFigure } from './ZoomableFigure';

/** The explanation and its basis. Its parent sets the gap between the parts. */
export function Explanation({ question }: Readonly<{ question: Question }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { explanationFigure } = question;
  return (
    <>
      {explanationFigure && !hasAnnotatedFigure(question) && (
        <ZoomableFigure figure={explanationFigure} />
      )}
      <Text>{question.explanation[language]}</Text>
      <Divider />
      <Row accessible style={styles.basisRow}>
        <Row gap={6}>
          <BookMarked size={16} color={palette.secondaryText} />
          <Text variant="detail" color="secondaryText" bold>
            {t('question.basis')}
          </Text>
        </Row>
        <Text variant="detail" color="secondaryText" style={styles.basis}>
          {question.basis[language]}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  basisRow: { alignItems: 'flex-start' },
  basis: { flex: 1 },
});
