import i18next from 'i18next';

/** A `Date`, epoch milliseconds or an ISO 8601 string. */
type DateInput = Date | number | string;

const DAY_MS = 86_400_000;

const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  weekday: { weekday: 'long' },
  shortDate: { day: 'numeric', month: 'short' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

// Constructing an Intl.DateTimeFormat is too slow on Hermes to repeat for each list row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function applyFormat(formatName: FormatName, date: DateInput): string {
  // A formatter keeps the time zone in which it was created, and the phone can travel.
  const cacheKey = `${i18next.language}/${new Date().getTimezoneOffset()}/${formatName}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(i18next.language, FORMAT_OPTIONS[formatName]);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(date));
}

function getLocalDayIndex(input: DateInput): number {
  const date = new Date(input);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function getDayOffset(date: DateInput): number {
  return getLocalDayIndex(date) - getLocalDayIndex(Date.now());
}

function formatRelativeDay(date: DateInput, formatName: FormatName): string {
  const dayOffset = getDayOffset(date);
  if (dayOffset === 0) return i18next.t('dates.today');
  if (dayOffset === -1) return i18next.t('dates.yesterday');
  if (dayOffset === 1) return i18next.t('dates.tomorrow');
  const isCurrentYear = new Date(date).getFullYear() === new Date().getFullYear();
  return applyFormat(isCurrentYear ? formatName : 'dateWithYear', date);
}

export function isSameDay(first: DateInput, second: DateInput): boolean {
  return getLocalDayIndex(first) === getLocalDayIndex(second);
}

/** "09:38" */
export function formatTime(date: DateInput): string {
  return applyFormat('time', date);
}

/** "Today", "Yesterday", "Thursday" within the past week, otherwise "8 Jan". */
export function formatDay(date: DateInput): string {
  const dayOffset = getDayOffset(date);
  const isInPastWeek = dayOffset < -1 && dayOffset > -7;
  return isInPastWeek ? applyFormat('weekday', date) : formatRelativeDay(date, 'shortDate');
}

/** "Today", "Tomorrow", otherwise "Monday 11 January". */
export function formatLongDay(date: DateInput): string {
  return formatRelativeDay(date, 'longDate');
}

/** "Today 08:12" */
export function formatDayAndTime(date: DateInput): string {
  return `${formatDay(date)} ${formatTime(date)}`;
}

/** The time for today, otherwise the day. */
export function formatTimeOrDay(date: DateInput): string {
  return getDayOffset(date) === 0 ? formatTime(date) : formatDay(date);
}
