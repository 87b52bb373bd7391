import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecallQuestion } from '../../content/types';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

/** The answer of a recall question. The exam is in Japanese, so English shows that term too. */
export function RecallAnswer({ question }: Readonly<{ question: RecallQuestion }>): ReactNode {
  const { t } = useTranslation();
  const answer = question.recallAnswer[useLanguage()];
  const japaneseAnswer = question.recallAnswer.ja;
  return (
    <View style={styles.container}>
      <SectionLabel>{t('question.answer')}</SectionLabel>
      <Row style={styles.answers}>
        <Text variant="stem" color="primary" style={styles.answer}>
          {answer}
        </Text>
        {answer !== japaneseAnswer && (
          <Text color="secondaryText" style={styles.answer}>
            {japaneseAnswer}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  answers: { flexWrap: 'wrap', alignItems: 'baseline' },
  answer: { flexShrink: 1 },
});
