import { describe, expect, it } from 'vitest';
import { detectTextDirection } from '../direction';
import { normalizeCode } from '../normalize';
import { foldForSearch } from '../search-folding';

describe('detectTextDirection', () => {
  it.each([
    ['ارفع ملف PDF قبل الخميس', 'rtl'],
    ['PDF الواجب لا يفتح عندي', 'rtl'],
    ['Is it due today?', 'ltr'],
    ['الرابط https://moodle.example.edu/course/view.php', 'rtl'],
    ['New assignment: \u2068تمارين على الفصل الثاني\u2069', 'ltr'],
    ['12:30 👍', null],
  ])('reads %s as %s', (text, expected) => {
    expect(detectTextDirection(text)).toBe(expected);
  });
});

describe('normalizeCode', () => {
  it.each(['ab٢٣cd', 'AB۲۳CD', ' ab2-3cd ', '\u200EAB2 3CD\u200F', 'ab2–3cd\n'])(
    'reads %j as AB23CD',
    text => {
      expect(normalizeCode(text)).toBe('AB23CD');
    }
  );
});

describe('foldForSearch', () => {
  it.each(['الاحصاء', 'مقدمه', 'مقـدمة', 'فى'])(
    'lets %s match a title with marks and variants',
    query => {
      expect(foldForSearch('مُقدّمة في الإحصاء')).toContain(foldForSearch(query));
    }
  );
});
