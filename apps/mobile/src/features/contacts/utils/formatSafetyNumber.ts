const LEFT_TO_RIGHT_MARK = '\u200E';
const GROUP_SEPARATOR = '\u2002 ';

/**
 * Splits `digits` into lines of four 5-digit groups. Each line starts with a left-to-right mark,
 * without which the bidirectional algorithm reverses the groups in a right-to-left layout.
 */
export function formatSafetyNumber(digits: string): string[] {
  const lines = digits.match(/\d{20}/g) ?? [];
  return lines.map(
    (line) => LEFT_TO_RIGHT_MARK + line.replace(/\d{5}(?=\d)/g, `$&${GROUP_SEPARATOR}`),
  );
}
