/** The rooms of the sample class, with their conversations and assignments. */
import type { AlertSend, RoomCreate } from '@halaqa/contract';
import type { PersonName } from './people';

export type SampleMessage = [
  sender: PersonName,
  text: string,
  kind?: 'pinned' | 'question' | 'photo',
];

export interface SampleRoom {
  details: RoomCreate;
  owner: PersonName;
  students: PersonName[];
  messages: SampleMessage[];
  alert?: Omit<AlertSend, 'clientId'>;
  assignments: {
    title: string;
    instructions: string;
    dueInDays: number;
    submitters: PersonName[];
  }[];
}

export const SAMPLE_ROOMS: SampleRoom[] = [
  {
    details: {
      title: 'Academic Writing Clinic',
      description: 'Drop-in help with reports, citations and theses, for every faculty.',
      visibility: 'open',
    },
    owner: 'daniel',
    students: ['maya'],
    messages: [
      ['daniel', 'Bring one paragraph and one question. We meet on Mondays at noon.', 'pinned'],
    ],
    assignments: [],
  },
  {
    details: {
      title: 'CS 201: Data Structures',
      description: 'Lectures on Sunday and Tuesday, lab on Wednesday.',
      visibility: 'open',
    },
    owner: 'daniel',
    students: ['omar', 'maya', 'layla', 'yusuf'],
    messages: [
      [
        'daniel',
        'Welcome! Ask anything about the course here, but do not post full solutions.',
        'pinned',
      ],
      ['maya', 'For lab 3, may we use the built-in list as the backing array?'],
      ['daniel', 'Yes, as long as you write the resizing yourself.'],
      ['omar', 'Why is appending O(1) if resizing copies everything?'],
      ['yusuf', 'The capacity doubles, so copies get rarer. Averaged out, it is constant.'],
      ['omar', 'That makes sense, thanks!'],
      ['maya', 'Should the array also shrink after removals?', 'question'],
    ],
    alert: { preset: 'deadline_reminder', note: 'Lab 3 is due next week.' },
    assignments: [
      {
        title: 'Lab 2: Linked lists',
        instructions: 'Implement insert, remove and reverse.',
        dueInDays: -2,
        submitters: ['maya', 'yusuf'],
      },
      {
        title: 'Lab 3: Dynamic arrays',
        instructions: 'Implement a growable array, and plot the cost of 10,000 appends.',
        dueInDays: 6,
        submitters: ['maya'],
      },
    ],
  },
  {
    details: {
      title: 'مقدمة في الإحصاء',
      description: 'الشعبة الثانية. المحاضرات يومي الاثنين والأربعاء.',
      visibility: 'closed',
    },
    owner: 'sara',
    students: ['layla', 'yusuf', 'omar', 'maya'],
    messages: [
      ['sara', 'أهلًا بكم. هذه الغرفة لأسئلة المقرر، ولا يوجد سؤال بسيط أكثر من اللازم.', 'pinned'],
      ['layla', 'متى نستخدم الوسيط بدل المتوسط الحسابي؟'],
      ['sara', 'عندما تكون في البيانات قيم متطرفة، مثل الرواتب أو أسعار المنازل.'],
      ['sara', 'ستجدون مثالًا محلولًا في آخر الفصل الثاني.'],
      ['omar', 'Can I hand in the exercises in English?'],
      ['sara', 'نعم، بالعربية أو بالإنجليزية.'],
      ['layla', 'سبورة محاضرة اليوم', 'photo'],
      ['yusuf', 'هل يكفي ملف PDF واحد لكل التمارين؟', 'question'],
    ],
    alert: { preset: 'deadline_reminder', note: 'آخر موعد للتمارين بعد يومين.' },
    assignments: [
      {
        title: 'تمارين مقاييس النزعة المركزية',
        instructions: 'حلّ التمارين من 1 إلى 8 في الفصل الثاني، مع توضيح خطوات الحل.',
        dueInDays: 2,
        submitters: ['yusuf', 'omar', 'maya'],
      },
    ],
  },
];
