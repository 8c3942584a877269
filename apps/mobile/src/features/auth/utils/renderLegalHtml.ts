import type { Colors } from '@/theme';

interface LegalHtmlOptions {
  title: string;
  sections: readonly { heading: string; body: string }[];
  footnote: string;
  language: string;
  direction: 'ltr' | 'rtl';
  colors: Colors;
  fontScale: number;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderLegalHtml({
  title,
  sections,
  footnote,
  language,
  direction,
  colors,
  fontScale,
}: LegalHtmlOptions): string {
  const content = sections.map(
    ({ heading, body }, index) =>
      `<h2>${index + 1}. ${escapeHtml(heading)}</h2><p>${escapeHtml(body)}</p>`,
  );
  return `<!doctype html>
<html lang="${escapeHtml(language)}" dir="${direction}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  body {
    margin: 14px 16px;
    background: ${colors.surface};
    color: ${colors.textMuted};
    font: ${14 * fontScale}px/1.45 Inter, system-ui, sans-serif;
    overflow-wrap: break-word;
  }
  h2 { margin: 12px 0 4px; color: ${colors.text}; font-size: 1.1em; font-weight: 600; }
  p { margin: 0 0 12px; }
</style>
<main>${content.join('')}<p>${escapeHtml(footnote)}</p></main>
</html>`;
}
