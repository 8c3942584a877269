function normaliseSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_/-]/g, '');
}

/** "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "America · Argentina" for `America/Argentina/Salta`, and empty for `UTC`. */
export function getTimeZoneRegion(timeZone: string): string {
  return timeZone.split('/').slice(0, -1).join(' · ').replaceAll('_', ' ');
}

/** Returns the time zones that match `search`, with `selectedTimeZone` first. */
export function filterTimeZones(
  timeZones: string[],
  selectedTimeZone: string,
  search: string,
): string[] {
  const searchText = normaliseSearchText(search);
  return [...new Set([selectedTimeZone, ...timeZones])].filter((timeZone) =>
    normaliseSearchText(timeZone).includes(searchText),
  );
}
