import { useState, type ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectAreaCoverages, selectOverallCoverage } from '../../application/selectors/statistics';
import { TabHeader } from '../../components/headers';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { SessionPlan, Topic } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';
import { useSessionLauncher } from '../session/useSessionLauncher';
import { AreaRow } from './AreaRow';
import { TopicSheet } from './TopicSheet';

export function TopicsScreen(): ReactNode {
  const { t } = useTranslation();
  const areaCoverages = useAppSelector(selectAreaCoverages);
  const { masteredCount, totalCount } = useAppSelector(selectOverallCoverage);
  const { launchSession, discardSheet } = useSessionLauncher();
  const [openTopic, setOpenTopic] = useState<Topic | null>(null);

  function startPlan(plan: SessionPlan): void {
    setOpenTopic(null);
    launchSession(plan);
  }

  return (
    <Screen
      header={
        <TabHeader title={t('topics.title')}>
          <Text variant="detail" color="secondaryText">
            {t('topics.masteredCount', { mastered: masteredCount, total: totalCount })}
          </Text>
        </TabHeader>
      }
    >
      <ListGroup>
        {areaCoverages.map((areaCoverage) => (
          <AreaRow key={areaCoverage.area.id} {...areaCoverage} onOpen={setOpenTopic} />
        ))}
      </ListGroup>
      {openTopic && (
        <TopicSheet topic={openTopic} onStart={startPlan} onClose={() => setOpenTopic(null)} />
      )}
      {discardSheet}
    </Screen>
  );
}
