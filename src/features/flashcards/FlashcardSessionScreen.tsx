import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { durations } from '../../theme/tokens';
import { BlockedSession } from '../session/BlockedSession';
import { usePauseOnLeave } from '../session/usePauseOnLeave';
import { useRouteSession } from '../session/useRouteSession';
import { CardStack } from './CardStack';
import { FlashcardSummary } from './FlashcardSummary';
import { SessionControls } from './SessionControls';
import { SessionHeader } from './SessionHeader';
import { useCardSession } from './useCardSession';
import { useDelayedFlag } from './useDelayedFlag';

/** The summary is a state of this screen, so that the last card can still be undone from it. */
export function FlashcardSessionScreen({
  navigation,
  route,
}: StackScreenProps<'FlashcardSession'>): ReactNode {
  const cardSession = useCardSession(route.params.sessionId);
  const { sessionId, step, history, showNextStep, undoLastGrade } = cardSession;
  const session = useRouteSession(sessionId);
  // The delay lets the last card leave before the summary replaces the stack.
  const summaryVisible = useDelayedFlag(step.type === 'complete', durations.feedback);
  usePauseOnLeave(sessionId);
  if (!session) return null;

  const header = (
    <SessionHeader session={session} canUndo={history.length > 0} onUndo={undoLastGrade} />
  );
  if (summaryVisible) return <FlashcardSummary session={session} header={header} />;
  if (step.type === 'blocked') {
    return (
      <Screen header={header}>
        <BlockedSession itemKind="card" onUnlock={showNextStep} onClose={navigation.goBack} />
      </Screen>
    );
  }

  // The controls stay while the last card leaves, so that the stack keeps its height.
  const topItem = step.type === 'item' ? step : history.at(-1);
  return (
    <Screen scrollable={false} insetBottom={false} header={header}>
      <View style={styles.body}>
        <CardStack session={session} cardSession={cardSession} />
        {topItem && <SessionControls item={topItem} cardSession={cardSession} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
});
