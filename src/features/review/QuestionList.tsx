import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { ListGroupItem } from '../../components/ListGroup';
import { screenStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';
import { QuestionTopic } from '../session/QuestionTopic';

type QuestionListProps = Readonly<{
  questionIds: readonly string[];
  header?: ReactElement;
  emptyState?: ReactElement;
  onOpen: (questionId: string) => void;
}>;

export function QuestionList({
  questionIds,
  header,
  emptyState,
  onOpen,
}: QuestionListProps): ReactNode {
  const language = useLanguage();
  const catalog = useAppSelector(selectCatalog);
  return (
    <FlatList
      data={questionIds}
      keyExtractor={(questionId) => questionId}
      initialNumToRender={7}
      windowSize={5}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: questionId, index }) => {
        const question = catalog.getQuestion(questionId);
        return (
          <ListGroupItem index={index} count={questionIds.length}>
            <Touchable onPress={() => onOpen(questionId)} style={styles.row}>
              <QuestionTopic question={question} areaOnly />
              <Text numberOfLines={2}>{question.stem[language]}</Text>
            </Touchable>
          </ListGroupItem>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
