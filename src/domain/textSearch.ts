/** Indexes into the original text; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

interface Snippet {
  text: string;
  ranges: TextRange[];
}

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const SNIPPET_LENGTH = 160;
const SNIPPET_PREFIX_LENGTH = 30;
/** A snippet ends inside a longer word, such as a link or text in a script without spaces. */
const MAX_WORD_LENGTH = 30;

/** Letters that Unicode does not decompose, and punctuation that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
  '\u00ad': '',
  '\u200b': '',
};

const foldedCharacters = new Map<string, string>();

const foldCharacter = (character: string): string => {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const base = character.normalize('NFKD').toLowerCase().replace(COMBINING_MARK_PATTERN, '');
    folded = REPLACEMENTS[base] ?? base;
    foldedCharacters.set(character, folded);
  }
  return folded;
};

/** Removes case and accents. Call it once per text, not per keystroke. */
export const normalizeText = (text: string): string =>
  text.replace(NON_ASCII_PATTERN, foldCharacter).toLowerCase();

/** The distinct normalized words of `query`; none for a blank query. Punctuation is literal. */
export const parseSearchTerms = (query: string): string[] => [
  ...new Set(normalizeText(query).split(/\s+/).filter(Boolean)),
];

export const hasAllTerms = (normalizedText: string, terms: string[]): boolean =>
  terms.every(term => normalizedText.includes(term));

/** Returns the index in `text` of the character that `normalizeText` puts at `normalizedIndex`. */
const getOriginalIndex = (text: string, normalizedIndex: number): number => {
  let lengthChange = 0;
  for (const { 0: character, index } of text.matchAll(NON_ASCII_PATTERN)) {
    if (index + lengthChange > normalizedIndex) break;
    const foldedLength = foldCharacter(character).length;
    if (index + lengthChange + foldedLength > normalizedIndex) return index;
    lengthChange += foldedLength - 1;
  }
  return normalizedIndex - lengthChange;
};

/** Every occurrence of `terms` in a short `text`, such as a title. Ranges may overlap. */
export const findMatchRanges = (text: string, terms: string[]): TextRange[] => {
  const normalizedText = normalizeText(text);
  const ranges: TextRange[] = [];
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index >= 0) {
      const endIndex = index + term.length;
      ranges.push({
        start: getOriginalIndex(text, index),
        // The first covers half of an expanded letter; the second, a trailing combining mark.
        end: Math.max(getOriginalIndex(text, endIndex - 1) + 1, getOriginalIndex(text, endIndex)),
      });
      index = normalizedText.indexOf(term, endIndex);
    }
  }
  return ranges;
};

/** Prefers the whole phrase, then the longest term. Returns 0 when nothing matches. */
const findBestMatchIndex = (normalizedText: string, terms: string[]): number => {
  const longestFirst = [...terms].sort((left, right) => right.length - left.length);
  for (const candidate of [terms.join(' '), ...longestFirst]) {
    const index = normalizedText.indexOf(candidate);
    if (index >= 0) return index;
  }
  return 0;
};

/** A one-line excerpt of `text` that starts shortly before its best match. */
export const buildSnippet = (
  text: string,
  terms: string[],
  normalizedText = normalizeText(text)
): Snippet => {
  const matchIndex = getOriginalIndex(text, findBestMatchIndex(normalizedText, terms));
  let start = Math.max(0, matchIndex - SNIPPET_PREFIX_LENGTH);
  if (start > 0) {
    const spaceOffset = text.slice(start, matchIndex).search(/\s/);
    start = spaceOffset >= 0 ? start + spaceOffset : matchIndex;
  }
  let end = start + SNIPPET_LENGTH;
  if (end < text.length) {
    const spaceIndex = text.lastIndexOf(' ', end);
    if (spaceIndex > end - MAX_WORD_LENGTH) end = spaceIndex;
  }
  const excerpt = text
    .slice(start, end)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/\s+/g, ' ')
    .trim();
  const prefix = start > 0 ? '…' : '';

  return {
    text: `${prefix}${excerpt}${end < text.length ? '…' : ''}`,
    ranges: findMatchRanges(excerpt, terms).map(range => ({
      start: range.start + prefix.length,
      end: range.end + prefix.length,
    })),
  };
};
