import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';
import { LANGUAGES } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';

const IOS_DIRECTORY = join(import.meta.dirname, '../ios');
const PROJECT_PATH = join(IOS_DIRECTORY, 'Halaqa.xcodeproj/project.pbxproj');

const readSource = path => readFileSync(join(IOS_DIRECTORY, 'Halaqa', path), 'utf8');
const { objects } = xcode.project(PROJECT_PATH).parseSync().hash.project;
const infoPlist = plist.parse(readSource('Info.plist'));

function readLocalizedStrings(language) {
  const entries = readSource(`${language}.lproj/InfoPlist.strings`).matchAll(
    /^"(\w+)" = "([^"]+)";$/gm
  );
  return Object.fromEntries([...entries].map(([, key, text]) => [key, text]));
}

describe('the iOS project', () => {
  it('defines every object that it refers to', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);
    const referencedIds = readFileSync(PROJECT_PATH, 'utf8').match(/\b[0-9A-F]{24}\b/g);
    expect(referencedIds.filter(id => !definedIds.includes(id))).toEqual([]);
  });

  it('refers only to files that exist, apart from those that CocoaPods writes', () => {
    const missingPaths = Object.values(objects.PBXFileReference)
      .filter(({ sourceTree }) => sourceTree === '"<group>"')
      .map(({ path }) => path.replaceAll('"', ''))
      .filter(path => !path.includes('Target Support Files'))
      .filter(path => !existsSync(join(IOS_DIRECTORY, path)));
    expect(missingPaths).toEqual([]);
  });

  it('gives a release no exception from App Transport Security', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  it.each(LANGUAGES)('explains every permission in %s', language => {
    const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
    expect(Object.keys(readLocalizedStrings(language))).toEqual([
      'CFBundleDisplayName',
      ...usageKeys,
    ]);
  });

  it.each(LANGUAGES)('names the app as the %s screens do', language => {
    const expected = getTranslator(language)('common.appName');
    expect(readLocalizedStrings(language).CFBundleDisplayName).toBe(expected);
  });
});
