import { useState, type ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectWeakAreaDrill } from '../../application/selectors/mockExam';
import { Button } from '../../components/Button';
import { useTapGuard } from '../../components/useTapGuard';
import type { MockResult } from '../../domain/session';
import { useTranslation } from '../../locales/hooks';
import { UpgradePrompt } from '../session/UpgradePrompt';
import { useSessionLauncher } from '../session/useSessionLauncher';

export function DrillButton({ result }: Readonly<{ result: MockResult }>): ReactNode {
  const { t } = useTranslation();
  const guardTap = useTapGuard();
  const { plan, blocked } = useAppSelector((state) => selectWeakAreaDrill(state, result));
  const { launchSession, discardSheet } = useSessionLauncher();
  const [promptOpen, setPromptOpen] = useState(false);

  function launchDrill(): void {
    setPromptOpen(false);
    launchSession(plan);
  }

  function requestDrill(): void {
    if (blocked) setPromptOpen(true);
    else launchDrill();
  }

  const practiceSeenAction = { label: t('upgrade.practiceSeen'), onPress: launchDrill };
  return (
    <>
      <Button
        flex
        variant="tonal"
        label={t('mockExam.result.drill')}
        onPress={() => guardTap(requestDrill)}
      />
      {promptOpen && (
        <UpgradePrompt
          itemKind="question"
          alternative={plan.itemIds.length > 0 ? practiceSeenAction : undefined}
          onUnlock={launchDrill}
          onClose={() => setPromptOpen(false)}
        />
      )}
      {discardSheet}
    </>
  );
}
