/** The invented people of the sample class. They are ordinary accounts. */
import type { SignUp } from '@halaqa/contract';

export const SAMPLE_PASSWORD = 'halaqa-sample';

type Person = Pick<SignUp, 'email' | 'role' | 'fullName' | 'alias' | 'language'>;

export const PEOPLE = {
  sara: {
    email: 'sara@halaqa.test',
    role: 'teacher',
    fullName: 'سارة عبد الله القحطاني',
    alias: 'د. سارة',
    language: 'ar',
  },
  daniel: {
    email: 'daniel@halaqa.test',
    role: 'teacher',
    fullName: 'Daniel Haddad',
    alias: 'Dr. Haddad',
    language: 'en',
  },
  layla: {
    email: 'layla@halaqa.test',
    role: 'student',
    fullName: 'ليلى حسن',
    alias: 'نجمة سهيل',
    language: 'ar',
  },
  omar: {
    email: 'omar@halaqa.test',
    role: 'student',
    fullName: 'Omar Ali',
    alias: 'Falcon',
    language: 'en',
  },
  yusuf: {
    email: 'yusuf@halaqa.test',
    role: 'student',
    fullName: 'يوسف إبراهيم النجار',
    alias: 'ابن الهيثم',
    language: 'ar',
  },
  maya: {
    email: 'maya@halaqa.test',
    role: 'student',
    fullName: 'Maya Khoury',
    alias: 'Cedar',
    language: 'en',
  },
} satisfies Record<string, Person>;

export type PersonName = keyof typeof PEOPLE;
