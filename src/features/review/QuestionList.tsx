import { memo, type ReactElement, type ReactNode } from 'react';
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
  return (
    <FlatList
      data={questionIds}
      keyExtractor={(questionId) => questionId}
      initialNumToRender={7}
      windowSize={3}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: questionId, index }) => (
        <QuestionRow
          questionId={questionId}
          index={index}
          count={questionIds.length}
          onOpen={onOpen}
        />
      )}
    />
  );
}

type QuestionRowProps = Readonly<{
  questionId: string;
  index: number;
  count: number;
  onOpen: (questionId: string) => void;
}>;

const QuestionRow = memo(function QuestionRow({
  questionId,
  index,
  count,
  onOpen,
}: QuestionRowProps): ReactNode {
  const language = useLanguage();
  const question = useAppSelector(selectCatalog).getQuestion(questionId);
  return (
    <ListGroupItem index={index} count={count}>
      <Touchable onPress={() => onOpen(questionId)} style={styles.row}>
        <QuestionTopic question={question} areaOnly />
        <Text numberOfLines={2}>{question.stem[language]}</Text>
      </Touchable>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
