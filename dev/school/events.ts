import type { EventType, SchoolEvent } from '../../src/domain/contentDocuments';
import { MASTERY, NLP } from './ids';
import { getRelativeTime } from './relativeTime';

interface EventOutline {
  id: string;
  type: EventType;
  title: string;
  description: string;
  dayOffset: number;
  dayCount?: number;
  cancelled?: boolean;
}

type PublishedEvent = Omit<SchoolEvent, 'startsAt' | 'endsAt'> & {
  startsAt: string;
  endsAt: string;
};

const VENUE = 'The Orangery, 14 Linden Street, Warsaw';

const HOURS_BY_TYPE: Record<EventType, [string, string]> = {
  inPerson: ['09:30', '17:00'],
  broadcast: ['18:00', '19:30'],
  mentoring: ['16:00', '17:30'],
};

const MASTERY_EVENTS: EventOutline[] = [
  {
    id: 'mastery-opening',
    type: 'inPerson',
    dayOffset: -20,
    dayCount: 2,
    title: 'Opening module: the coaching stance',
    description: 'Meet your class, form practice trios and coach for the first time.',
  },
  {
    id: 'mastery-agreements',
    type: 'broadcast',
    dayOffset: -7,
    title: 'Agreements that hold',
    description: 'We read three real agreements and improve them together.',
  },
  {
    id: 'mastery-mentoring-1',
    type: 'mentoring',
    dayOffset: -3,
    title: 'Mentoring group: first sessions',
    description: 'Bring one moment from a session that you are still thinking about.',
  },
  {
    id: 'mastery-live-demo',
    type: 'broadcast',
    dayOffset: 0,
    title: 'Live demonstration: listening',
    description:
      'A full session with a volunteer from the class, then your questions. Keep the listening log at hand.',
  },
  {
    id: 'mastery-mentoring-2',
    type: 'mentoring',
    dayOffset: 2,
    title: 'Mentoring group: your questions',
    description:
      'Bring the three longest questions from your recording, and their shorter versions.',
  },
  {
    id: 'mastery-open-hour',
    type: 'broadcast',
    dayOffset: 4,
    cancelled: true,
    title: 'Open questions evening',
    description: 'We will take your questions in next week’s class on silence instead.',
  },
  {
    id: 'mastery-silence',
    type: 'broadcast',
    dayOffset: 7,
    title: 'The uses of silence',
    description:
      'A short talk, then practice in pairs. Join from a room where you can speak freely.',
  },
  {
    id: 'mastery-trail-module',
    type: 'inPerson',
    dayOffset: 12,
    dayCount: 3,
    title: 'Module in person: the Trail method',
    description:
      'Three days of whole sessions with feedback. Doors open at 9:00 and lunch is provided. Please watch “Six phases, one conversation” first.',
  },
  {
    id: 'mastery-mentoring-3',
    type: 'mentoring',
    dayOffset: 18,
    title: 'Mentoring group: finding the aim',
    description: 'We listen to the first ten minutes of two recorded sessions.',
  },
  {
    id: 'mastery-ethics',
    type: 'broadcast',
    dayOffset: 25,
    title: 'Ethics clinic: confidentiality when the employer pays for the coaching',
    description: 'Three cases without an easy answer. You can send in your own beforehand.',
  },
  {
    id: 'mastery-assessment',
    type: 'inPerson',
    dayOffset: 47,
    title: 'Assessment day and graduation',
    description: 'One observed session each, and a celebration afterwards.',
  },
];

const NLP_EVENTS: EventOutline[] = [
  {
    id: 'nlp-opening',
    type: 'inPerson',
    dayOffset: -12,
    title: 'Opening day: maps and rapport',
    description: 'A day of exercises in pairs. Wear something you can move in.',
  },
  {
    id: 'nlp-outcomes',
    type: 'broadcast',
    dayOffset: -2,
    title: 'Outcomes workshop',
    description: 'Bring a goal of your own that has been waiting for a while.',
  },
  {
    id: 'nlp-mentoring-1',
    type: 'mentoring',
    dayOffset: 0,
    title: 'Practice lab: rapport',
    description: 'Three rounds in trios, with a mentor visiting each room.',
  },
  {
    id: 'nlp-language',
    type: 'broadcast',
    dayOffset: 5,
    title: 'Hearing what was left out',
    description: 'We work through a transcript and choose the one question worth asking.',
  },
  {
    id: 'nlp-mentoring-2',
    type: 'mentoring',
    dayOffset: 9,
    title: 'Practice lab: reframing',
    description: 'Offer a reframe, and practise letting it go when it does not fit.',
  },
  {
    id: 'nlp-states-module',
    type: 'inPerson',
    dayOffset: 20,
    dayCount: 2,
    title: 'Module in person: states and perspectives',
    description: 'Anchoring on the first day, the three chairs on the second.',
  },
];

const buildEvent = (runId: string, outline: EventOutline, now: Date): PublishedEvent => {
  const { dayOffset, dayCount = 1, ...fields } = outline;
  const [startTime, endTime] = HOURS_BY_TYPE[fields.type];
  return {
    ...fields,
    runId,
    startsAt: getRelativeTime(now, dayOffset, startTime).toISOString(),
    endsAt: getRelativeTime(now, dayOffset + dayCount - 1, endTime).toISOString(),
    ...(fields.type === 'inPerson'
      ? { place: VENUE }
      : { meetingUrl: `https://meet.example.com/${fields.id}` }),
  };
};

export const buildEvents = (now: Date): PublishedEvent[] => [
  ...MASTERY_EVENTS.map(outline => buildEvent(MASTERY.runId, outline, now)),
  ...NLP_EVENTS.map(outline => buildEvent(NLP.runId, outline, now)),
];
