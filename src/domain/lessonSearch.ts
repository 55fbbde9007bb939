import type { Lesson } from './course';
import { getLessonParser } from './lessonMarkdown';
import { hasAllTerms, normalizeText, parseSearchTerms } from './textSearch';

export interface LessonSearchEntry {
  lesson: Lesson;
  normalizedTitle: string;
  /** The lesson's text without Markdown syntax; empty until it is added. */
  text: string;
}

export interface LessonSearchIndex {
  addText(lessonIndex: number, markdown: string): void;
  /** The lessons that contain every term. Title matches come first, each group in course order. */
  search(terms: string[]): LessonSearchEntry[];
}

const TABLE_OR_RULE_LINE_PATTERN = /^[ |:*_=`-]{3,}\r?$|^```.*/gm;
const HEADING_BEFORE_TEXT_PATTERN = /^#{1,6} .*$(?=\s+\S)/gm;
const ROW_START_PATTERN = /^\|/gm;
const LINE_PREFIX_PATTERN = /^[ \t]*(?:(?:#{1,6}|[-*+]|\d+[.)]) +|> ?)+/gm;
const LINK_DEFINITION_PATTERN = /^ {0,3}\[[^[\]]+\]: *<?(?:https?|mailto|data):.*/gm;
/** `[text](address)`, whose address may hold parentheses, or `[text][reference]`. */
const LINK_PATTERN = /!?\[([^[\]]*)\](?:\([^()]*(?:\([^()]*\)[^()]*)*\)|\[[^[\]]*\])/g;
const EMPHASIS_PATTERN = /([*~`]{1,3})([^\s*~`](?:[^*~`]*[^\s*~`])?)(?<!\\)\1/g;
const UNDERSCORE_EMPHASIS_PATTERN = /\b(_{1,3})([^\s_](?:[^_]*[^\s_])?)(?<!\\)\1\b/g;
const ESCAPE_OR_ENTITY_PATTERN = /\\[!-/:-@[-`{-~]|&#?\w+;/g;

/**
 * An approximation of the rendered text; parsing a whole catalog would take too long. A dot follows
 * each heading and table cell, because an excerpt joins the lines.
 */
export const stripMarkdown = (markdown: string): string =>
  markdown
    .replace(TABLE_OR_RULE_LINE_PATTERN, '')
    .replace(HEADING_BEFORE_TEXT_PATTERN, '$& ·')
    .replace(LINE_PREFIX_PATTERN, '')
    .replace(LINK_DEFINITION_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(EMPHASIS_PATTERN, '$2')
    // The first pass removes only the inner pair of nested emphasis.
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(UNDERSCORE_EMPHASIS_PATTERN, '$2')
    .replace(ESCAPE_OR_ENTITY_PATTERN, match => getLessonParser().utils.unescapeAll(match))
    .replace(ROW_START_PATTERN, '')
    .replaceAll('|', ' · ');

/**
 * An inverted index. A term has no whitespace, so it occurs in a text only inside one word, and a
 * search scans the distinct words instead of every text.
 */
export const createLessonSearchIndex = (lessons: Lesson[]): LessonSearchIndex => {
  const lessonIndexesByWord = new Map<string, number[]>();
  // A keystroke changes one term of the query, so the others are not searched again.
  const flagsByTerm = new Map<string, Uint8Array>();
  const joinedWords = lessons.map(() => '');
  const entries = lessons.map(lesson => ({
    lesson,
    normalizedTitle: normalizeText(lesson.title),
    text: '',
  }));

  /** One flag per lesson: 1 when its text contains `term`. */
  const findTextMatches = (term: string): Uint8Array => {
    // A single letter is in too many words, but a scan finds it near the start of each text.
    if (term.length === 1)
      return Uint8Array.from(joinedWords, words => Number(words.includes(term)));

    const flags = new Uint8Array(entries.length);
    lessonIndexesByWord.forEach((lessonIndexes, word) => {
      if (word.includes(term)) lessonIndexes.forEach(lessonIndex => (flags[lessonIndex] = 1));
    });
    return flags;
  };

  return {
    addText: (lessonIndex, markdown) => {
      const entry = entries[lessonIndex];
      if (!entry) throw new RangeError(`lessonIndex ${lessonIndex} is not below ${entries.length}`);
      flagsByTerm.clear();
      const text = stripMarkdown(markdown);
      entries[lessonIndex] = { ...entry, text };
      const words = parseSearchTerms(text);
      joinedWords[lessonIndex] = words.join('');
      for (const word of words) {
        const lessonIndexes = lessonIndexesByWord.get(word);
        if (lessonIndexes) lessonIndexes.push(lessonIndex);
        else lessonIndexesByWord.set(word, [lessonIndex]);
      }
    },

    search: terms => {
      if (terms.length === 0) return [];
      let matchedIndexes = [...entries.keys()];
      for (const term of terms) {
        const flags = flagsByTerm.get(term) ?? findTextMatches(term);
        flagsByTerm.set(term, flags);
        matchedIndexes = matchedIndexes.filter(
          index => flags[index] === 1 || entries[index]?.normalizedTitle.includes(term)
        );
      }
      const matches = matchedIndexes.flatMap(index => entries[index] ?? []);
      const isTitleMatch = (entry: LessonSearchEntry): boolean =>
        hasAllTerms(entry.normalizedTitle, terms);
      return [...matches.filter(isTitleMatch), ...matches.filter(entry => !isTitleMatch(entry))];
    },
  };
};
