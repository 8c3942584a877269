import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// These forms can state the number as a word, so `count` is optional in them.
const FIXED_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(key: string, text = '') {
  const placeholders: string[] = text.match(/{{.+?}}/g) ?? [];
  return placeholders
    .filter((placeholder) => !(FIXED_COUNT_SUFFIX.test(key) && placeholder.startsWith('{{count')))
    .sort();
}

const { en, ...translations } = resources;
const englishTexts = new Map(flattenEntries(en));

describe.each(Object.entries(translations))('%s', (language, namespaces) => {
  const entries = flattenEntries(namespaces);

  it('has every English key, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the same placeholders as English', () => {
    const expectedPlaceholders = entries.map(([key]) => {
      const englishKey = englishTexts.has(key) ? key : key.replace(PLURAL_SUFFIX, '_other');
      return [key, listPlaceholders(key, englishTexts.get(englishKey))];
    });

    expect(entries.map(([key, text]) => [key, listPlaceholders(key, text)])).toEqual(
      expectedPlaceholders,
    );
  });
});
