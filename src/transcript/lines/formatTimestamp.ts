import { intervalToDuration } from 'date-fns/intervalToDuration';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:05", "12:30" or "1:02:03". */
export function formatTimestamp(timeMs: number): string {
  const { hours = 0, minutes = 0, seconds = 0 } = intervalToDuration({ start: 0, end: timeMs });
  const minutesText = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${minutesText}:${padTwoDigits(seconds)}`;
}
