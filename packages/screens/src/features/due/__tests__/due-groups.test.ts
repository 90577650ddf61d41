import { describe, expect, it } from 'vitest';
import { groupAssignments } from '../due-groups';

const NOW = new Date('2027-03-10T12:00:00Z');
const YESTERDAY = '2027-03-09T12:00:00Z';
const TOMORROW = '2027-03-11T12:00:00Z';
const NEXT_MONTH = '2027-04-10T12:00:00Z';
const OWNED = { studentCount: 3, unmarkedCount: 0, published: true };

describe('groupAssignments', () => {
  it.each([
    ['missed work', { deadline: YESTERDAY, mySubmission: null }, ['overdue']],
    ['extended work', { deadline: YESTERDAY, myDeadline: TOMORROW, mySubmission: null }, ['soon']],
    ['distant work', { deadline: NEXT_MONTH, mySubmission: null }, ['later']],
    ['submitted work', { deadline: YESTERDAY, mySubmission: {} }, ['done']],
    ['an open assignment', { ...OWNED, deadline: TOMORROW }, ['open']],
    ['unmarked work', { ...OWNED, deadline: YESTERDAY, unmarkedCount: 1 }, ['to_mark']],
    ['a closed, marked assignment', { ...OWNED, deadline: YESTERDAY }, []],
    ["another teacher's assignment", { deadline: TOMORROW, published: true }, []],
  ])('groups %s', (_name, assignment, expectedKeys) => {
    expect(groupAssignments([assignment], NOW).map(section => section.key)).toEqual(expectedKeys);
  });
});
