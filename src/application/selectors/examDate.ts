import { createSelector } from '@reduxjs/toolkit';

import { getCountdown, type Countdown } from '../../domain/examPlan';
import { selectNow } from '../deviceSlice';
import { selectStudySettings } from './records';

export const selectCountdown = createSelector(
  [selectStudySettings, selectNow],
  ({ examDate }, now): Countdown | null => (examDate === null ? null : getCountdown(examDate, now)),
);
