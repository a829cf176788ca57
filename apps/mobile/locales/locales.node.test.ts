import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

/** Every string of a language, by `area:path.to.key`. */
async function stringsOf(language) {
  const flatten = (value, path) =>
    typeof value === 'string'
      ? [[path.replace('.', ':'), value]]
      : Object.entries(value).flatMap(([key, inner]) => flatten(inner, `${path}.${key}`));
  const strings = [];
  for (const file of readdirSync(join(import.meta.dirname, language))) {
    const area = file.replace('.ts', '');
    if (area === 'index') continue;
    strings.push(...flatten((await import(`./${language}/${area}.ts`))[area], area));
  }
  return new Map(strings);
}

const languages = { en: await stringsOf('en'), ar: await stringsOf('ar') };
const pluralEnding = /_(zero|one|two|few|many|other)$/;
/** A code such as `too_many` only looks like a plural form. */
const isPlural = (key) =>
  pluralEnding.test(key) &&
  (!/:(errors|invalid)\./.test(key) || languages.ar.has(key.replace(pluralEnding, '_other')));
const baseOf = (key) => (isPlural(key) ? key.replace(pluralEnding, '') : key);
const basesOf = (strings) => new Set([...strings.keys()].map(baseOf));
const placeholdersOf = (text) => [...new Set(text.match(/(?<=\{\{\s*)\w+/g))].sort();

test('both languages have the same keys', () => {
  const [en, ar] = [basesOf(languages.en), basesOf(languages.ar)];
  expect(en.size).toBeGreaterThan(0);
  expect([...en, ...ar].filter((key) => !en.has(key) || !ar.has(key))).toEqual([]);
});

test.each(['en', 'ar'])('%s has each of its plural forms for whatever is counted', (language) => {
  const counted = [...languages.en.keys(), ...languages.ar.keys()].filter(isPlural);
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const strings = languages[language];
  // English may have one wording where Arabic needs several.
  const missing = [...new Set(counted.map(baseOf))]
    .filter((base) => language === 'ar' || !strings.has(base))
    .flatMap((base) => forms.map((form) => `${base}_${form}`))
    .filter((key) => !strings.has(key));
  expect(missing).toEqual([]);
});

test('a translation has the placeholders of its English', () => {
  const mismatched = [...languages.ar].filter(([key, arabic]) => {
    const english = languages.en.get(`${baseOf(key)}_other`) ?? languages.en.get(baseOf(key)) ?? '';
    // Arabic says none, one and two in words.
    const isNeeded = (name) => name !== 'count' || !/_(zero|one|two)$/.test(key);
    const [given, wanted] = [arabic, english].map((text) => placeholdersOf(text).filter(isNeeded));
    return given.join() !== wanted.join();
  });
  expect(mismatched).toEqual([]);
});

test('every code that the source refuses with is translated', () => {
  const root = join(import.meta.dirname, '../../..');
  const folders = ['components', 'hooks', 'services'].map((name) => `apps/mobile/${name}`);
  const codes = ['packages/domain/src', 'apps/api/src', ...folders]
    .flatMap((folder) =>
      readdirSync(join(root, folder), { recursive: true }).map((file) => join(root, folder, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/new (?:Refusal\(|HttpError\(\s*\d+,)\s*'(\w+)'/g),
    ])
    .map(([, code]) => code);
  const translated = new Set([...basesOf(languages.en)].map((key) => key.split(':')[1]));
  expect(codes).toContain('stale_version');
  expect([...new Set(codes)].filter((code) => !translated.has(`errors.${code}`))).toEqual([]);
});
