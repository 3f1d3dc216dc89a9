import ar from '../locales/ar.json';
import de from '../locales/de.json';
import {en} from '../locales/en';
import es from '../locales/es.json';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// These forms may spell out their number.
const SMALL_COUNT_SUFFIX_PATTERN = /_(zero|one|two)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}|<\/?\w+>/g;

function flattenTexts(texts, prefix = '') {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenTexts(value, `${prefix}${key}.`)),
    ),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort();
}

const englishTexts = flattenTexts(en);

describe.each(Object.entries({es, de, ar}))('%s', (language, translation) => {
  const texts = flattenTexts(translation);

  it('has every English key, with each plural form of the language', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap(key =>
      key.endsWith('_other')
        ? pluralCategories.map(category => key.replace(/other$/, category))
        : key,
    );

    expect(Object.keys(texts).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('keeps the placeholders of each English text', () => {
    const mismatchedKeys = Object.keys(texts).filter(key => {
      const expected = listPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')]);
      const actual = listPlaceholders(texts[key]);
      return SMALL_COUNT_SUFFIX_PATTERN.test(key)
        ? actual.some(placeholder => !expected.includes(placeholder))
        : String(actual) !== String(expected);
    });

    expect(mismatchedKeys).toEqual([]);
  });
});
