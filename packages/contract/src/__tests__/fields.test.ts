import { describe, expect, it } from 'vitest';
import {
  CourseLinkSchema,
  EmailSchema,
  MessageTextSchema,
  parseInput,
  ProfileUpdateSchema,
} from '..';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('message text', () => {
  it('counts an emoji sequence as one character', () => {
    expect(MessageTextSchema.safeParse(FAMILY_EMOJI.repeat(4000)).success).toBe(true);
  });

  it('refuses the 4,001st character', () => {
    expect(() => parseInput(MessageTextSchema, 'م'.repeat(4001))).toThrow('too_long, limit 4000');
  });

  it('refuses an unbounded stack of combining marks', () => {
    expect(MessageTextSchema.safeParse(`a${'\u0301'.repeat(70_000)}`).success).toBe(false);
  });

  it('removes NUL and replaces a lone surrogate', () => {
    expect(MessageTextSchema.parse('a\0b\uD800\r\nc')).toBe('ab\uFFFD\nc');
  });
});

describe('alias', () => {
  it('loses direction characters and repeated spaces', () => {
    expect(ProfileUpdateSchema.parse({ alias: ' \u202Eد.  سارة\u200B ' })).toEqual({
      alias: 'د. سارة',
    });
  });

  it.each(['   ', '\u200B\u200B', '\u3164\u3164', '\u2800\u2800', '\u200D\u200C'])(
    'is refused when nothing is visible: %j',
    alias => {
      expect(() => parseInput(ProfileUpdateSchema, { alias })).toThrow('alias (required)');
    }
  );
});

describe('e-mail address', () => {
  it('is trimmed, lowercased and given ASCII digits', () => {
    expect(EmailSchema.parse(' \u200FLayla٢٠@University.EDU ')).toBe('layla20@university.edu');
  });
});

describe('course link', () => {
  it.each(['javascript:alert(1)', 'ftp://university.edu', 'https:university.edu', 'moodle'])(
    'refuses %s',
    link => {
      expect(() => parseInput(CourseLinkSchema, link)).toThrow('invalid_url');
    }
  );

  it('becomes null when blank', () => {
    expect(CourseLinkSchema.parse('  ')).toBeNull();
  });
});
