import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, parse } from 'node:path';
import { describe, expect, it } from 'vitest';
import { parseStringPromise } from 'xml2js';
import { getTranslator } from '@halaqa/locales';

const MAIN_DIRECTORY = join(import.meta.dirname, '../android/app/src/main');
const paths = readdirSync(MAIN_DIRECTORY, { recursive: true });
const xmlPaths = paths.filter(path => path.endsWith('.xml'));

const readSource = path => readFileSync(join(MAIN_DIRECTORY, path), 'utf8');
const parseXml = path => parseStringPromise(readSource(path));

async function listDefinedResources(path) {
  const { dir, name } = parse(path);
  const [directoryType] = basename(dir).split('-');
  if (directoryType !== 'values') return [`@${directoryType}/${name}`];
  const { $, ...entriesByType } = (await parseXml(path)).resources;
  return Object.entries(entriesByType).flatMap(([type, entries]) =>
    entries.map(entry => `@${type}/${entry.$.name}`)
  );
}

describe('the Android project', () => {
  it.each(xmlPaths)('has well-formed XML in %s', async path => {
    await expect(parseXml(path)).resolves.not.toBeNull();
  });

  it('defines every resource that it refers to', async () => {
    const defined = (await Promise.all(paths.map(listDefinedResources))).flat();
    const referenced = xmlPaths.flatMap(path => readSource(path).match(/@\w+\/\w+/g) ?? []);
    // AppCompat defines the resources that start with abc_.
    expect(referenced.filter(name => !name.includes('/abc_') && !defined.includes(name))).toEqual(
      []
    );
  });

  it.each([
    ['en', 'values'],
    ['ar', 'values-ar'],
  ])('names the app as the %s screens do', async (language, directory) => {
    const { resources } = await parseXml(`res/${directory}/strings.xml`);
    const expected = { $: { name: 'app_name' }, _: getTranslator(language)('common.appName') };
    expect(resources.string).toContainEqual(expected);
  });
});
