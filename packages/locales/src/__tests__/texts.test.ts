import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { TEXTS } from '..';

const SOURCE_DIRECTORIES = [
  'apps/server/src',
  'apps/mobile/src',
  'apps/web/src',
  'packages',
  'dev',
];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`)
  );
}

const english = new Map(flattenTexts(TEXTS.en));
const arabic = new Map(flattenTexts(TEXTS.ar));
const listBaseKeys = texts =>
  [...new Set([...texts.keys()].map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
const listPlaceholders = text => [...new Set(text.match(/\{\{\w+/g))].sort().join();

function readSource() {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true }).map(path => join(directory, path))
  )
    .filter(path => /\.tsx?$/.test(path) && !/__tests__|node_modules/.test(path))
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
}

describe('texts', () => {
  it('have the same keys in both languages', () => {
    expect(listBaseKeys(arabic)).toEqual(listBaseKeys(english));
  });

  it.each([
    ['en', english],
    ['ar', arabic],
  ])('have every plural form of %s', (language, texts) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys(), ...arabic.keys()]
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key => pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)));
    expect(expectedKeys.filter(key => !texts.has(key))).toEqual([]);
  });

  it('have the same placeholders in both languages', () => {
    const mismatches = [...english].filter(
      ([key, text]) =>
        !key.endsWith('_one') && listPlaceholders(text) !== listPlaceholders(arabic.get(key) ?? '')
    );
    expect(mismatches).toEqual([]);
  });

  it('keep the placeholders in the Arabic plural forms that English lacks', () => {
    const mismatches = [...arabic].filter(
      ([key, text]) =>
        /_(few|many)$/.test(key) &&
        listPlaceholders(text) !==
          listPlaceholders(arabic.get(key.replace(PLURAL_SUFFIX, '_other')))
    );
    expect(mismatches).toEqual([]);
  });

  it('are all used by the source', () => {
    const source = readSource();
    const computedPrefixes = [...source.matchAll(/\bt\(\s*`([\w.]+\.)\$\{/g)].map(
      match => match[1]
    );
    const unusedKeys = listBaseKeys(english).filter(
      key =>
        !source.includes(`'${key}'`) && !computedPrefixes.some(prefix => key.startsWith(prefix))
    );
    expect(unusedKeys).toEqual([]);
  });
});
