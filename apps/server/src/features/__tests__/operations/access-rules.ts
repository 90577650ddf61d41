/** The kinds of caller, and the usual outcomes for each: `ok` or an error code. */

/** The owner is last, so that the others call before an operation destroys its target. */
export const ACTORS = [
  'signedOut',
  'stranger',
  'left',
  'removed',
  'suspended',
  'visitingTeacher',
  'member',
  'owner',
];

export function expectForSignedIn(outcome: string) {
  return {
    ...Object.fromEntries(ACTORS.map(actor => [actor, outcome])),
    signedOut: 'unauthorized',
  };
}

export const SIGNED_IN = expectForSignedIn('ok');
export const ANYONE = { ...SIGNED_IN, signedOut: 'ok' };
export const NOBODY = expectForSignedIn('not_found');
export const TEACHERS = { ...expectForSignedIn('forbidden'), owner: 'ok', visitingTeacher: 'ok' };

/** For a resource whose existence the other members must not learn. */
export const KNOWN_TO_OWNER = { ...NOBODY, removed: 'removed', owner: 'ok' };
export const MEMBERS = { ...KNOWN_TO_OWNER, member: 'ok', suspended: 'ok', visitingTeacher: 'ok' };
export const UNSUSPENDED_MEMBERS = { ...MEMBERS, suspended: 'suspended' };
export const UNSUSPENDED_NON_OWNERS = { ...UNSUSPENDED_MEMBERS, owner: 'forbidden' };
export const UNSUSPENDED_STUDENTS = { ...UNSUSPENDED_NON_OWNERS, visitingTeacher: 'forbidden' };
export const OWNER = {
  ...MEMBERS,
  member: 'forbidden',
  suspended: 'forbidden',
  visitingTeacher: 'forbidden',
};
