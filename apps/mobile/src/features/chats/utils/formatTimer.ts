import i18next from 'i18next';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

export function formatTimer(disappearSeconds: number | null): string {
  if (disappearSeconds === null) return i18next.t('off');
  return disappearSeconds < DAY_SECONDS
    ? i18next.t('chats:timer.hours', { count: disappearSeconds / HOUR_SECONDS })
    : i18next.t('chats:timer.days', { count: disappearSeconds / DAY_SECONDS });
}
