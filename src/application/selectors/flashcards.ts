import { createSelector } from '@reduxjs/toolkit';

import { isDue } from '../../domain/progress';
import { selectNow } from '../deviceSlice';
import { selectCatalog, selectProgressById } from './records';

export const selectDueCardCount = createSelector(
  [selectCatalog, selectProgressById, selectNow],
  ({ flashcards }, progressById, now): number =>
    flashcards.filter(({ id }) => isDue(progressById.get(id), now)).length,
);
