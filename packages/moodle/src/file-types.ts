/** Expands an assignment's accepted file types into extensions. */
import mimeTypes from 'mime-types';
import * as z from 'zod';
import { callPublicFunction, type MoodleSite } from './transport';

async function getTypeGroups(site: MoodleSite): Promise<Map<string, string[]>> {
  const { groups } = await callPublicFunction(
    site,
    'core_form_get_filetypes_browser_data',
    { onlytypes: '', allowall: false, current: '' },
    z.object({ groups: z.array(z.object({ key: z.string(), ext: z.string() })) })
  );
  return new Map(groups.map(({ key, ext }) => [key, ext.split(' ')]));
}

function expandMimeType(pattern: string): string[] {
  return Object.entries(mimeTypes.extensions)
    .filter(([type]) => type === pattern || type.replace(/\/.*/, '/*') === pattern)
    .flatMap(([, extensions]) => extensions.map(extension => `.${extension}`));
}

/**
 * `typeList` holds extensions, MIME types and the names of Moodle's type groups. Returns
 * lower-case extensions with their dot; an empty list accepts every file.
 */
export async function resolveExtensions(site: MoodleSite, typeList: string): Promise<string[]> {
  const types: string[] = typeList.toLowerCase().match(/[^\s,;]+/g) ?? [];
  if (types.includes('*')) return [];
  const hasGroupName = types.some(type => !/[./]/.test(type));
  const groups = hasGroupName ? await getTypeGroups(site) : undefined;
  const extensions = types.flatMap(type => {
    if (type.includes('/')) return expandMimeType(type);
    return groups?.get(type) ?? type.replace(/^\*?\.?/, '.');
  });
  return [...new Set(extensions)];
}
