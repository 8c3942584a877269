import i18next from 'i18next';

// Binary multiples, so that the 5,368,709,120-byte file limit reads as "5 GB".
const UNITS = [
  { name: 'gigabytes', byteCount: 1024 ** 3 },
  { name: 'megabytes', byteCount: 1024 ** 2 },
  { name: 'kilobytes', byteCount: 1024 },
] as const;

/** "2.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  const unit = UNITS.find(({ byteCount }) => sizeBytes >= byteCount);
  if (!unit) return i18next.t('sizes.bytes', { size: sizeBytes });
  const value = sizeBytes / unit.byteCount;
  const size = value.toLocaleString(i18next.language, {
    maximumFractionDigits: value < 10 ? 1 : 0,
  });
  return i18next.t(`sizes.${unit.name}`, { size });
}
