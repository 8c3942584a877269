// Arabic-Indic, Persian, Devanagari, Bengali and Thai keypads type digits from these code points.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

export function toAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
    return zero === undefined ? digit.normalize('NFKC') : String(codePoint - zero);
  });
}
