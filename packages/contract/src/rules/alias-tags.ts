/** Tells apart the members of a room whose aliases look the same. */
import type { Member } from '../members';
import { foldForSearch } from '../text/search-folding';

const MIN_TAG_LENGTH = 4;
const INCONSPICUOUS_CHARACTERS = /[\s\p{P}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** In either case, each group's characters can pass for its first one. */
const HOMOGLYPH_GROUPS = [
  ...['aаα', 'bвβ', 'cс', 'dԁ', 'eеε', 'hнηһ', 'jј', 'kкκ', 'li1|ıіιӏا', 'mмμ', 'nν', 'o0оο'],
  ...['pрρ', 'sѕ', 'tтτ', 'xхχ', 'yуυ', 'zζ', 'هہھەۃ', 'يېے', 'كڪ'],
];
const PROTOTYPE_BY_HOMOGLYPH = new Map(
  HOMOGLYPH_GROUPS.flatMap(group => Array.from(group, glyph => [glyph, group.charAt(0)] as const))
);

type TaggableMember = Pick<Member, 'userId' | 'alias' | 'isOwner'>;

/** Members are immutable, so a change to one member recomputes one skeleton. */
const skeletonCache = new WeakMap<TaggableMember, string>();

/** Aliases that look the same have the same skeleton. */
function getSkeleton(member: TaggableMember): string {
  const skeleton =
    skeletonCache.get(member) ??
    Array.from(
      foldForSearch(member.alias).replace(INCONSPICUOUS_CHARACTERS, ''),
      glyph => PROTOTYPE_BY_HOMOGLYPH.get(glyph) ?? glyph
    ).join('');
  skeletonCache.set(member, skeleton);
  return skeleton;
}

function findUniqueSuffixLength(ids: string[]): number {
  let length = MIN_TAG_LENGTH;
  while (new Set(ids.map(id => id.slice(-length))).size < ids.length) length += 1;
  return length;
}

/**
 * Maps the id of each member with a look-alike to a tag such as `#3F2A`. The tag is the end of the
 * id, so it is the same on every device. The owner has the teacher badge instead.
 */
export function computeAliasTags(members: readonly TaggableMember[]): Map<string, string> {
  const groups = new Map<string, TaggableMember[]>();
  for (const member of members.filter(({ alias }) => alias !== '')) {
    const skeleton = getSkeleton(member);
    const group = groups.get(skeleton) ?? [];
    group.push(member);
    groups.set(skeleton, group);
  }
  const tagsByUserId = new Map<string, string>();
  for (const group of groups.values()) {
    if (group.length === 1) continue;
    const ids = group.filter(member => !member.isOwner).map(member => member.userId);
    const length = findUniqueSuffixLength(ids);
    for (const id of ids) tagsByUserId.set(id, `#${id.slice(-length).toUpperCase()}`);
  }
  return tagsByUserId;
}
