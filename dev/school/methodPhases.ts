import type { MethodPhase } from '../../src/domain/contentDocuments';

const PHASES = [
  {
    name: 'Arrive',
    suggestedMin: 5,
    questions: [
      'How are you arriving today?',
      'What do you need to put down to be fully here?',
      'What has moved since we last spoke?',
    ],
  },
  {
    name: 'Aim',
    suggestedMin: 10,
    questions: [
      'What would you like to think through?',
      'What makes this matter now?',
      'What do you want to leave with that you did not come with?',
      'How will we know that we got there?',
    ],
  },
  {
    name: 'Explore',
    suggestedMin: 15,
    questions: [
      'What is happening, as a camera would record it?',
      'Which part of this is hardest for you?',
      'What have you tried, and what did it teach you?',
      'What does leaving things as they are give you?',
      'What have you not said out loud yet?',
    ],
  },
  {
    name: 'Widen',
    suggestedMin: 15,
    questions: [
      'What are you treating as a fact that might be a guess?',
      'When is this problem smaller, and what is different then?',
      'Looking back a year from now, what will have mattered?',
      'What could you do? And what else?',
    ],
  },
  {
    name: 'Commit',
    suggestedMin: 10,
    questions: [
      'Which option do you keep coming back to?',
      'What is the smallest step that would count?',
      'When and where will you take it?',
      'What could get in the way, and what will you do then?',
    ],
  },
  {
    name: 'Close',
    suggestedMin: 5,
    questions: [
      'Where are you now, compared with your aim?',
      'What did you learn about yourself?',
      'What should I do more or less of next time?',
    ],
  },
];

export const METHOD_PHASES: MethodPhase[] = PHASES.map((phase, index) => ({
  id: phase.name.toLowerCase(),
  order: index + 1,
  ...phase,
}));
