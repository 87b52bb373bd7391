import { createSelector } from '@reduxjs/toolkit';

import { getItemKind, type Catalog } from '../../content/catalog';
import { getRemainingAllowance } from '../../domain/allowance';
import type { ItemKind } from '../../domain/items';
import type { Language } from '../../domain/language';
import { createProgress, type Progress, type ProgressLookup } from '../../domain/progress';
import {
  DEFAULT_PREFERENCES,
  DEFAULT_STUDY_SETTINGS,
  type Preferences,
  type StudySettings,
} from '../../domain/settings';
import { EMPTY_STATS, type StudyStats } from '../../domain/statistics';
import { getDateKey } from '../../domain/time';
import { createUsage, type DailyUsage } from '../../domain/usage';
import { MAIN_ID } from '../../storage/collections';
import { selectNow } from '../deviceSlice';
import type { RecordsState } from '../recordsReducer';
import type { RootState } from '../store';

export function selectCatalog(state: RootState): Catalog {
  return state.catalog;
}

export function selectProgressById(state: RootState): RecordsState['progress'] {
  return state.records.progress;
}

/** A native copy for selectors that scan the catalog: a lookup in the persistent map hashes its key. */
export const selectProgressIndex = createSelector(
  [selectProgressById],
  (progressById): ProgressLookup => {
    const index = new Map<string, Progress>();
    progressById.forEach((progress, itemId) => index.set(itemId, progress));
    return index;
  },
);

/** Returns the stored Progress, or a new object for an item that has none. For use in thunks. */
export function selectProgressOrDefault(state: RootState, itemId: string): Progress {
  const itemKind = getItemKind(state.catalog, itemId);
  return state.records.progress.get(itemId) ?? createProgress(itemId, itemKind);
}

export function selectUsageByDate(state: RootState): RecordsState['usage'] {
  return state.records.usage;
}

/** Returns the usage of the local date that contains `time`. */
export function selectUsageAt(state: RootState, time: number): DailyUsage {
  const date = getDateKey(time);
  return state.records.usage.get(date) ?? createUsage(date);
}

export function selectStats(state: RootState): StudyStats {
  return state.records.stats.get(MAIN_ID, EMPTY_STATS);
}

export function selectStudySettings(state: RootState): StudySettings {
  return state.records.settings.get(MAIN_ID, DEFAULT_STUDY_SETTINGS);
}

export function selectPreferences(state: RootState): Preferences {
  return state.records.preferences.get(MAIN_ID, DEFAULT_PREFERENCES);
}

export function selectIsPro(state: RootState): boolean {
  return state.records.entitlement.get(MAIN_ID)?.pro ?? false;
}

export function selectRemainingAllowance(
  state: RootState,
  itemKind: ItemKind,
  now: number = selectNow(state),
): number {
  return getRemainingAllowance(selectUsageAt(state, now), itemKind, selectIsPro(state));
}

export function selectLanguage(state: RootState, deviceLanguage: Language): Language {
  const { language } = selectPreferences(state);
  return language === 'system' ? deviceLanguage : language;
}
