import type { Language } from '../../domain/language';
import { applyTimeOfDay, type TimeOfDay } from '../../domain/reminders';
import { formatDate } from '../../locales/format';

/** Any date without a daylight saving change, on which every time of day exists. */
const REFERENCE_DATE = 0;

export function formatTimeOfDay(time: TimeOfDay, language: Language): string {
  return formatDate(applyTimeOfDay(REFERENCE_DATE, time), 'time', language);
}
