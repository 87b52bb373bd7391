import { useAppSelector } from '../../application/hooks';
import { selectCatalog } from '../../application/selectors/records';
import type { SessionSource } from '../../domain/session';
import { useLanguage, useTranslation } from '../../locales/hooks';

/** Returns the name of what a session was started from. */
export function useSourceName(source: SessionSource): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useAppSelector(selectCatalog);
  switch (source.type) {
    case 'topic': {
      const { areaId, subtopic: subtopicId } = source.topic;
      const subtopic = subtopicId === null ? undefined : catalog.findSubtopic(subtopicId);
      return (subtopic ?? catalog.getArea(areaId)).name[language];
    }
    case 'deck':
      return t(`common.decks.${source.deck}`);
    case 'reviewTab':
      return t(`session.sources.${source.tab}`);
    default:
      return t(`session.sources.${source.type}`);
  }
}
