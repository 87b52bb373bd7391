import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { startMockExam } from '../../application/mockExamThunks';
import {
  selectCanStartMockExam,
  selectNextFreeMockAt,
  selectRunningMockSession,
} from '../../application/selectors/mockExam';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { Note } from '../../components/Note';
import { MOCK_EXAM } from '../../domain/mockExam';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { useOpenSession } from '../session/useOpenSession';

export function StartFooter(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const runningSession = useAppSelector(selectRunningMockSession);
  const canStart = useAppSelector(selectCanStartMockExam);
  const nextFreeMockAt = useAppSelector(selectNextFreeMockAt);
  const [confirming, setConfirming] = useState(false);
  const action = runningSession ? 'restart' : 'start';

  function startExam(): void {
    setConfirming(false);
    // After the first tap of a double tap, the exam's screen has the focus.
    if (!navigation.isFocused()) return;
    const session = dispatch(startMockExam());
    if (session) openSession(session);
  }

  function renderMainButton(): ReactNode {
    if (runningSession) {
      return (
        <Button
          icon={Play}
          label={t('mockExam.running.resume')}
          onPress={() => openSession(runningSession)}
        />
      );
    }
    if (canStart) {
      return <Button label={t('mockExam.start.label')} onPress={() => setConfirming(true)} />;
    }
    return (
      <Button label={t('mockExam.cooldown.unlock')} onPress={() => navigation.navigate('Pro')} />
    );
  }

  return (
    <Footer transparent>
      {renderMainButton()}
      {runningSession && canStart && (
        <Button
          variant="text"
          label={t('mockExam.restart.label')}
          onPress={() => setConfirming(true)}
        />
      )}
      {confirming && (
        <ConfirmSheet
          title={t(`mockExam.${action}.title`)}
          message={t(`mockExam.${action}.message`, MOCK_EXAM)}
          confirmLabel={t(`mockExam.${action}.confirm`)}
          destructive={action === 'restart'}
          onConfirm={startExam}
          onCancel={() => setConfirming(false)}
        >
          {nextFreeMockAt !== null && (
            <Note>
              {t('mockExam.start.freeNote', {
                date: formatDate(nextFreeMockAt, 'monthDay', language),
              })}
            </Note>
          )}
        </ConfirmSheet>
      )}
    </Footer>
  );
}
