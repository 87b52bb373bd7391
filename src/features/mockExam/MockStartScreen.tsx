import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import {
  selectCanStartMockExam,
  selectMockResults,
  selectNextFreeMockAt,
  selectRunningMockSession,
} from '../../application/selectors/mockExam';
import { TabHeader } from '../../components/headers';
import { IconTile } from '../../components/IconTile';
import { ListGroup, ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { Screen, screenStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useTranslation } from '../../locales/hooks';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { FreeExamStatus } from './FreeExamStatus';
import { PastResultRow } from './PastResultRow';
import { RulesCard } from './RulesCard';
import { RunningExamCard } from './RunningExamCard';
import { StartFooter } from './StartFooter';

export function MockStartScreen({ navigation }: TabScreenProps<'Exam'>): ReactNode {
  const { t } = useTranslation();
  const results = useAppSelector(selectMockResults);
  return (
    <Screen
      scrollable={false}
      header={<TabHeader title={t('mockExam.title')} />}
      footer={<StartFooter />}
    >
      <FlatList
        data={results}
        initialNumToRender={5}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={<ListHeader />}
        ListEmptyComponent={
          <ListGroup>
            <ListRow
              leading={<IconTile icon={Trophy} />}
              title={t('mockExam.history.empty.title')}
              subtitle={t('mockExam.history.empty.message')}
            />
          </ListGroup>
        }
        ListFooterComponent={<Note>{t('mockExam.rules.unofficial')}</Note>}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item: result, index }) => (
          <ListGroupItem index={index} count={results.length}>
            <PastResultRow
              result={result}
              onPress={() => navigation.navigate('MockResult', { sessionId: result.sessionId })}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

function ListHeader(): ReactNode {
  const { t } = useTranslation();
  const runningSession = useAppSelector(selectRunningMockSession);
  const canStart = useAppSelector(selectCanStartMockExam);
  const nextFreeMockAt = useAppSelector(selectNextFreeMockAt);
  return (
    <View style={styles.header}>
      {runningSession && <RunningExamCard session={runningSession} />}
      <RulesCard />
      {nextFreeMockAt !== null && (
        <FreeExamStatus available={canStart} nextFreeMockAt={nextFreeMockAt} />
      )}
      <SectionLabel>{t('mockExam.history.title')}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  footer: { marginTop: spacing.md },
});
