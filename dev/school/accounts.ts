import { DEMO_EMAILS } from '../environment';
import { MASTERY, NLP, type Training } from './ids';

interface Enrollment extends Training {
  /** The first lessons of the course are complete. */
  completedLessonCount: number;
  /** The position in the first incomplete lesson. */
  positionSec?: number;
}

export interface DemoAccount {
  uid: string;
  email: string;
  displayName: string;
  enrollments: Enrollment[];
  hiddenFromRanking?: boolean;
}

export const LOGIN_ACCOUNTS: DemoAccount[] = [
  {
    uid: 'demo-student',
    email: DEMO_EMAILS.oneTraining,
    displayName: 'Maya Lindqvist',
    enrollments: [{ ...MASTERY, completedLessonCount: 4, positionSec: 312 }],
  },
  {
    uid: 'demo-graduate',
    email: DEMO_EMAILS.twoTrainings,
    displayName: 'Daniel Okafor',
    enrollments: [
      { ...MASTERY, completedLessonCount: 14 },
      { ...NLP, completedLessonCount: 2, positionSec: 140 },
    ],
  },
  {
    uid: 'demo-classmate',
    email: DEMO_EMAILS.classmate,
    displayName: 'Zofia Wrona',
    enrollments: [{ ...MASTERY, completedLessonCount: 6, positionSec: 45 }],
  },
  {
    uid: 'demo-visitor',
    email: DEMO_EMAILS.noTraining,
    displayName: 'Sam Keller',
    enrollments: [],
  },
];

/** Completed lesson counts by name. A second count enrolls the account in the NLP course too. */
const CLASS_LIST: [displayName: string, masteryCount: number, nlpCount?: number][] = [
  ['Amara Nwosu', 9, 5],
  ['Tomasz Bielak', 8],
  ['Inés Carvalho', 7, 3],
  ['Jonas Reinholt', 7],
  ['Priya Raman', 6, 4],
  ['Oskar Malec', 5],
  ['Hannah Whitlock', 3, 1],
  ['Léa Fontaine', 3],
  ['Mateo Ruiz', 3, 2],
  ['Aleksandra Dąbrowska-Lewandowska', 3],
  ['Yuki Harada', 3, 6],
  ['Noor Haddad', 2],
  ['Pavel Horák', 2, 1],
  ['Grace Mbeki', 2],
  ['Erik Solberg', 2],
  ['Chiara Bellini', 2, 3],
  ['Marek Sowa', 1],
  ['Freya Dunmore', 1],
  ['Ilya Marchenko', 1],
  ['Sofia Petrakis', 1, 2],
  ['Ben Aldous', 1],
  ['Kinga Lis', 1],
];

export const CLASS_ACCOUNTS: DemoAccount[] = CLASS_LIST.map(
  ([displayName, masteryCount, nlpCount], index) => ({
    uid: `demo-participant-${index + 1}`,
    email: `participant${index + 1}@example.com`,
    displayName,
    hiddenFromRanking: displayName === 'Jonas Reinholt',
    enrollments: [
      { ...MASTERY, completedLessonCount: masteryCount },
      ...(nlpCount ? [{ ...NLP, completedLessonCount: nlpCount }] : []),
    ],
  })
);
