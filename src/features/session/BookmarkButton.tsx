import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { toggleBookmark } from '../../application/answerThunks';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectProgressById } from '../../application/selectors/records';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../locales/hooks';

export function BookmarkButton({ questionId }: Readonly<{ questionId: string }>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bookmarked = useAppSelector(
    (state) => selectProgressById(state).get(questionId)?.bookmarked ?? false,
  );
  return (
    <IconButton
      icon={Bookmark}
      label={t(bookmarked ? 'question.removeBookmark' : 'question.addBookmark')}
      filled={bookmarked}
      onPress={() => dispatch(toggleBookmark(questionId))}
    />
  );
}
