import { secondsInHour, secondsInMinute } from 'date-fns/constants';

export const WARNING_MINUTES = 5;

export function isInWarningPeriod(remainingSeconds: number): boolean {
  return remainingSeconds <= WARNING_MINUTES * secondsInMinute;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `h:mm:ss`, or `m:ss` under an hour. */
export function formatCountdown(remainingSeconds: number): string {
  const hours = Math.floor(remainingSeconds / secondsInHour);
  const minutes = Math.floor((remainingSeconds % secondsInHour) / secondsInMinute);
  const seconds = padDigits(remainingSeconds % secondsInMinute);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
