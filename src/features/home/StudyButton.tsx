import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectShortSessionPlan } from '../../application/selectors/questions';
import { selectCatalog, selectIsPro } from '../../application/selectors/records';
import { selectResumableSession } from '../../application/selectors/sessions';
import { Button } from '../../components/Button';
import { getSessionCounts } from '../../domain/sessionStep';
import { useTranslation } from '../../locales/hooks';
import { useOpenSession } from '../session/useOpenSession';
import { useSessionLauncher } from '../session/useSessionLauncher';

/** Home's one recommended action. */
export function StudyButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  const isPro = useAppSelector(selectIsPro);
  const plan = useAppSelector(selectShortSessionPlan);
  const pausedSession = useAppSelector((state) => selectResumableSession(state, 'short'));
  const openSession = useOpenSession();
  const { launchSession } = useSessionLauncher();

  if (pausedSession) {
    const { nextPosition, totalCount } = getSessionCounts(pausedSession, catalog.hasItem);
    return (
      <Button
        icon={Play}
        label={t('home.resumeShort', { position: nextPosition, total: totalCount })}
        onPress={() => openSession(pausedSession)}
      />
    );
  }
  if (plan.itemIds.length > 0) {
    return (
      <Button
        icon={Play}
        label={t('home.study', { count: plan.itemIds.length })}
        onPress={() => launchSession(plan)}
      />
    );
  }
  return (
    <>
      <Button
        icon={Layers}
        label={t('home.openFlashcards')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Cards' })}
      />
      {!isPro && (
        <Button
          variant="tonal"
          label={t('home.openPro')}
          onPress={() => navigation.navigate('Pro')}
        />
      )}
    </>
  );
}
