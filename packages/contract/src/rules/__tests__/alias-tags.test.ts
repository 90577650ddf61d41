import { describe, expect, it } from 'vitest';
import { computeAliasTags } from '../alias-tags';

const buildMembers = aliases =>
  aliases.map((alias, index) => ({ userId: `id-00a${index}`, alias, isOwner: false }));
const listTags = members => [...computeAliasTags(members).values()];

describe('computeAliasTags', () => {
  it.each([
    ['a zero-width joiner', 'د. سارة', 'د. سارة\u200D'],
    ['spacing and punctuation', 'د. سارة', 'د سارة'],
    ['tatweel and vowel marks', 'أحمد', 'احـمَد'],
    ['Persian letters', 'علي كريم', 'علی کریم'],
    ['case', 'Falcon', 'FALCON'],
    ['Cyrillic letters', 'Sara', 'S\u0430r\u0430'],
    ['a capital I for an l', 'Falcon', 'FaIcon'],
    ['full-width letters', 'Omar', 'Ｏｍａｒ'],
  ])('tags aliases that differ only in %s', (_difference, ...aliases) => {
    expect(listTags(buildMembers(aliases))).toEqual(['#00A0', '#00A1']);
  });

  it.each([
    ['different names', 'سارة', 'سمر'],
    ['different emoji', '🌙🌙', '🌟🌟'],
    ['deleted accounts', '', ''],
  ])('gives no tag to %s', (_kind, ...aliases) => {
    expect(listTags(buildMembers(aliases))).toEqual([]);
  });

  it("tags the owner's look-alike but not the owner", () => {
    const [owner, student] = buildMembers(['د. سارة', 'د. سارة']);
    expect([...computeAliasTags([{ ...owner, isOwner: true }, student]).keys()]).toEqual([
      student.userId,
    ]);
  });

  it('lengthens the tags until they differ', () => {
    const members = ['id-1beef', 'id-2beef'].map(userId => ({
      userId,
      alias: 'Omar',
      isOwner: false,
    }));
    expect(listTags(members)).toEqual(['#1BEEF', '#2BEEF']);
  });
});
