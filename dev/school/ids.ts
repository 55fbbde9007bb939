export const MASTERY = { courseId: 'coaching-mastery', runId: 'mastery-run-12' };
export const NLP = { courseId: 'nlp-practitioner', runId: 'nlp-run-7' };

export type Training = typeof MASTERY;
