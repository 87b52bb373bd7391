import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import type { Language } from '../domain/language';

const DATE_LOCALES = { en: enUS, ja };

const DATE_PATTERNS = {
  weekday: { en: 'EEEE', ja: 'EEEE' },
  shortWeekday: { en: 'EEE', ja: 'EEE' },
  weekdayInitial: { en: 'EEEEE', ja: 'EEEEE' },
  monthDay: { en: 'MMM d', ja: 'M月d日' },
  fullDate: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日' },
  time: { en: 'H:mm', ja: 'H:mm' },
};

export function formatDate(
  time: number | Date,
  pattern: keyof typeof DATE_PATTERNS,
  language: Language,
): string {
  return format(time, DATE_PATTERNS[pattern][language], { locale: DATE_LOCALES[language] });
}

/** Returns `h:mm`, with as many hour digits as needed. */
export function formatStudyTime(studySeconds: number): string {
  const totalMinutes = Math.floor(studySeconds / 60);
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
}
