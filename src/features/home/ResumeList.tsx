import CirclePause from 'lucide-react-native/icons/circle-pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import { selectResumableSessions } from '../../application/selectors/sessions';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Session } from '../../domain/session';
import { getSessionCounts } from '../../domain/sessionStep';
import { formatDate } from '../../locales/format';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { usePalette } from '../../theme/usePalette';
import { useOpenSession } from '../session/useOpenSession';
import { useSourceName } from '../session/useSourceName';

export function ResumeList(): ReactNode {
  const sessions = useAppSelector(selectResumableSessions);
  if (sessions.length === 0) return null;
  return (
    <ListGroup>
      {sessions.map((session) => (
        <ResumeRow key={session.id} session={session} />
      ))}
    </ListGroup>
  );
}

function ResumeRow({ session }: Readonly<{ session: Session }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const name = useSourceName(session.source);
  const openSession = useOpenSession();
  const {
    answeredCount,
    nextPosition,
    totalCount: total,
  } = getSessionCounts(session, useAppSelector(selectCatalog).hasItem);

  if (session.endsAt !== null) {
    return (
      <ListRow
        leading={<IconTile icon={Timer} color={palette.warning} />}
        title={t('home.resume.mockTitle')}
        subtitle={t('home.resume.mockStatus', {
          answered: answeredCount,
          total,
          time: formatDate(session.endsAt, 'time', language),
        })}
        onPress={() => openSession(session)}
      />
    );
  }
  const positionKey =
    session.kind === 'flashcard' ? 'home.resume.cardPosition' : 'home.resume.questionPosition';
  return (
    <ListRow
      leading={<IconTile icon={CirclePause} />}
      title={t('home.resume.title', { name })}
      subtitle={t('common.pair', {
        first: t(`session.kinds.${session.kind}`),
        second: t(positionKey, { position: nextPosition, total }),
      })}
      onPress={() => openSession(session)}
    />
  );
}
