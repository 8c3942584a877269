/** A date and time without a time zone, as `2027-03-08` and `15:00`. */
export interface WallClock {
  date: string;
  time: string;
}

export function formatWallClock(value: Date): WallClock {
  const shifted = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function parseWallClock({ date, time }: WallClock): Date {
  return new Date(`${date}T${time}:00`);
}
