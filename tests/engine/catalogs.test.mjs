import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '../../src/utils/i18n/languages.js';
import en from '../../src/utils/i18n/locales/en.js';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{\w+\}\}/g;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
const placeholders = (text) => [...new Set(text.match(PLACEHOLDER))].sort();
const words = (text) =>
  text
    .replace(PLACEHOLDER, ' ')
    .toLowerCase()
    .match(/\p{L}+/gu) ?? [];
const phrases = (text) =>
  words(text)
    .slice(3)
    .map((_, i) => words(text).slice(i, i + 4))
    .filter((run) => run.join('').length > 13)
    .map((run) => run.join(' '));

const english = new Map(flatten(en));
const source = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.includes('locales'))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');
const matchesOf = (pattern) => [...source.matchAll(pattern)].map(([, text]) => text);
const AREAS = Object.keys(en).join('|');
const literalKeys = new Set(matchesOf(new RegExp(`['"]((?:${AREAS})\\.[\\w.]+)['"]`, 'g')));

test('every key that the code names is in the English catalog', () => {
  assert.deepEqual(
    [...literalKeys].filter((key) => !english.has(key) && !english.has(`${key}_other`)),
    [],
  );
});

test('every English key is used', () => {
  // For a key such as `ui.notice.${name}`, each part that is filled in must be a word in the code.
  const templates = matchesOf(new RegExp(`\`((?:${AREAS})\\.[^\`]+)\``, 'g')).map(
    (text) => new RegExp(`^${text.replaceAll('.', '\\.').replace(/\$\{[^}]*\}/g, '([\\w.]+)')}$`),
  );
  const names = new Set(source.match(/\w+/g));
  const isBuilt = (key) =>
    templates.some((template) =>
      template
        .exec(key)
        ?.slice(1)
        .flatMap((part) => part.split('.'))
        .every((part) => names.has(part)),
    );
  assert.deepEqual(
    [...english.keys()].map((key) => key.replace(PLURAL, '')).filter((key) => !literalKeys.has(key) && !isBuilt(key)),
    [],
  );
});

for (const { tag, load } of LANGUAGES.filter((language) => language.load)) {
  test(`the ${tag} catalog is complete and translated`, async () => {
    const catalog = new Map(flatten((await load()).default));
    const forms = new Intl.PluralRules(tag).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    assert.deepEqual(
      wanted.filter((key) => !catalog.get(key)?.trim()),
      [],
      'missing keys',
    );
    assert.deepEqual(
      [...catalog.keys()].filter((key) => !wanted.includes(key)),
      [],
      'unused keys',
    );

    const original = (key) => english.get(key.replace(PLURAL, '_other'));
    const failing = (isWrong) => [...catalog].filter(([key, text]) => isWrong(text, original(key))).map(([key]) => key);
    assert.deepEqual(
      failing((text, from) => placeholders(text).join() !== placeholders(from).join()),
      [],
      'placeholders differ',
    );
    assert.deepEqual(
      failing(
        (text, from) =>
          phrases(text).some((phrase) => phrases(from).includes(phrase)) ||
          (text === from && words(text).filter((word) => word.length > 3).length > 2),
      ),
      [],
      'left in English',
    );
  });
}
