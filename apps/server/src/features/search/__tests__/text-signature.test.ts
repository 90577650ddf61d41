import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listRequiredBits, listSignatureBits } from '../text-signature';

describe('a signature', () => {
  it('has the required bits of every part of its text', () => {
    const text = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(text, text, text, (prefix, part, suffix) => {
        expect(listSignatureBits(prefix + part + suffix)).toEqual(
          expect.arrayContaining(listRequiredBits(part.split(' ').filter(Boolean)))
        );
      }),
      { seed: 1 }
    );
  });

  it('keeps the hash with which stored signatures were built', () => {
    expect(listRequiredBits(['كتب'])).toEqual([3426, 2397, 164, 4014]);
  });
});
