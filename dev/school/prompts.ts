import type { Prompt } from '../../src/domain/contentDocuments';
import { buildEvents } from './events';
import { getRelativeDateKey } from './relativeTime';

const FIRST_DAY_OFFSET = -7;
const LAST_DAY_OFFSET = 31;

type Question = [text: string, ...choices: string[]];

const MORNING_QUESTIONS: Question[] = [
  [
    'What do you want to bring to your conversations today?',
    'Curiosity',
    'Patience',
    'Courage',
    'Lightness',
  ],
  ['Who could use your full attention today?', 'A client', 'A colleague', 'Someone at home', 'Me'],
  ['What will you practise today?', 'Shorter questions', 'Longer pauses', 'No advice'],
  ['How are you arriving this morning?', 'Rested', 'Eager', 'Scattered', 'Tired'],
  ['What could you leave undone today?', 'A meeting', 'A worry', 'Being right'],
  ['Where will you find ten quiet minutes?', 'Right now', 'At lunch', 'On the way home'],
  ['What would make today feel well spent?', 'Finishing something', 'A real talk', 'Rest'],
  ['Which habit will you watch for today?', 'Interrupting', 'Fixing', 'Agreeing too fast'],
  ['What are you ready to be a beginner at?', 'Listening', 'Asking for help', 'Slowing down'],
];

const EVENING_QUESTIONS: Question[] = [
  ['When did you listen best today?', 'At work', 'At home', 'In practice', 'Not today'],
  ['What surprised you today?', 'Someone else', 'My own reaction', 'How easy it was'],
  ['What gave you energy today?', 'People', 'Progress', 'Moving', 'Quiet'],
  ['What did you do with the urge to give advice?', 'Asked instead', 'Waited', 'Gave it'],
  ['What would you like to put down before sleep?', 'A conversation', 'A decision', 'My list'],
  ['What can you thank yourself for?', 'Showing up', 'Saying no', 'Trying again'],
  ['How did silence feel today?', 'Comfortable', 'Long', 'Useful', 'There was none'],
  ['What did you change your mind about?', 'A person', 'A plan', 'Myself', 'Nothing yet'],
];

const AFTER_CLASS_QUESTIONS: Question[] = [
  [
    'What are you taking from today’s class?',
    'A new question',
    'More confidence',
    'A doubt to explore',
  ],
  ['Where will you try this first?', 'With a client', 'In my trio', 'On myself'],
  ['Which part of the class stretched you?', 'The idea', 'The practice', 'The feedback'],
];

const pickQuestion = (questions: Question[], index: number): Pick<Prompt, 'text' | 'choices'> => {
  const question = questions.at(index % questions.length);
  if (!question) throw new Error('questions must not be empty.');
  const [text, ...choices] = question;
  return { text, choices };
};

const buildDailyPrompts = (now: Date, dayOffset: number): Prompt[] => {
  const date = getRelativeDateKey(now, dayOffset);
  return [
    { id: `${date}-morning`, slot: 'morning', date, ...pickQuestion(MORNING_QUESTIONS, dayOffset) },
    { id: `${date}-evening`, slot: 'evening', date, ...pickQuestion(EVENING_QUESTIONS, dayOffset) },
  ];
};

const buildAfterClassPrompts = (now: Date): Prompt[] =>
  buildEvents(now)
    .filter(event => event.type === 'broadcast' && !event.cancelled)
    .map((event, index) => ({
      id: `after-${event.id}`,
      slot: 'afterClass',
      date: getRelativeDateKey(new Date(event.endsAt), 0),
      eventId: event.id,
      ...pickQuestion(AFTER_CLASS_QUESTIONS, index),
    }));

export const buildPrompts = (now: Date): Prompt[] => {
  const prompts = buildAfterClassPrompts(now);
  for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= LAST_DAY_OFFSET; dayOffset += 1) {
    prompts.push(...buildDailyPrompts(now, dayOffset));
  }
  return prompts;
};
