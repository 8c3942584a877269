import i18next from 'i18next';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:42", "24:08" or "1:02:03" */
export function formatTimecode(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "42 s", "48 min" or "1 h 30 min" */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds < 60)
    return i18next.t('durations.seconds', { seconds: Math.floor(totalSeconds) });
  const totalMinutes = Math.round(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18next.t('durations.minutes', { minutes });
  if (minutes === 0) return i18next.t('durations.hours', { hours });
  return i18next.t('durations.hoursAndMinutes', { hours, minutes });
}
