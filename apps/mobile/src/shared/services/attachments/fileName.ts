// 4 UTF-8 bytes for each code point, plus the extension, stay below the usual limit of 255 bytes.
const MAX_STEM_CODE_POINTS = 58;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,16}$/i;
// Control characters, and the bidirectional controls that can disguise an extension.
const INVISIBLE_PATTERN = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
// Reserved on some file systems, or not valid in the file URIs that Android parses.
const RESERVED_PATTERN = /[:*?"<>|^`[\]{}]/g;

/** Removes directories and invisible characters from a name that another user chose. */
export function getDisplayName(name: string): string {
  const baseName = name.replace(INVISIBLE_PATTERN, '').split(/[/\\]/).at(-1) ?? '';
  return baseName.trim().replace(/^\.*$/, 'file');
}

export function getStorageName(name: string): string {
  const safeName = getDisplayName(name).replace(RESERVED_PATTERN, '_');
  const extension = EXTENSION_PATTERN.exec(safeName)?.[0] ?? '';
  const stem = safeName.slice(0, safeName.length - extension.length);
  return [...stem].slice(0, MAX_STEM_CODE_POINTS).join('') + extension;
}
