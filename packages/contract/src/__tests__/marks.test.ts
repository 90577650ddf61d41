import { describe, expect, it } from 'vitest';
import { createMarkSaveSchema, parseInput } from '..';

const parsePoints = points => parseInput(createMarkSaveSchema(10), { points }).points;

describe('points', () => {
  it.each(['٨٫٥', '8,5', '8.5', '۸.۵', '٨،٥', ' \u200F8.50 ', 8.5])('read %s as 8.5', points => {
    expect(parsePoints(points)).toBe(8.5);
  });

  it.each(['', '  ', null, undefined])('read %j as no points', points => {
    expect(parsePoints(points)).toBeNull();
  });

  it.each(['10.01', '-1', '١١'])('refuse %s as out of range', points => {
    expect(() => parsePoints(points)).toThrow('out_of_range');
  });

  it.each(['1,000', '8.5.1', '1e1', '0x5', '8/10', '.'])('refuse %s as no number', points => {
    expect(() => parsePoints(points)).toThrow('invalid_number');
  });
});
