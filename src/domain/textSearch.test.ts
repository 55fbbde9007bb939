import {
  buildSnippet,
  findMatchRanges,
  hasAllTerms,
  normalizeText,
  parseSearchTerms,
} from './textSearch';

const isMatch = (text, query) => hasAllTerms(normalizeText(text), parseSearchTerms(query));
const sliceRanges = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end));
const listMatches = (text, query) =>
  sliceRanges({ text, ranges: findMatchRanges(text, parseSearchTerms(query)) });

describe('matching', () => {
  test.each([
    ['Open Questions', 'QUESTION'],
    ['Zażółć gęślą jaźń', 'zazolc gesla'],
    ['Lodz', 'ŁÓDŹ'],
    ['Straße', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['ΛΟΓΟΣ', 'λογος'],
    ['cafe\u0301', 'café'],
    ["the client's goal", 'client’s'],
    ['first, then second', '  second   first '],
    ['a note (short)', '('],
    ['5 * 3', '*'],
  ])('%j matches the query %j', (text, query) => {
    expect(isMatch(text, query)).toBe(true);
  });

  test.each([
    ['only the first', 'first second'],
    ['any text', '.*'],
    ['abc', '[a-c]'],
  ])('%j does not match the query %j', (text, query) => {
    expect(isMatch(text, query)).toBe(false);
  });

  test('a blank query has no terms', () => {
    expect(parseSearchTerms(' \n ')).toEqual([]);
  });
});

describe('findMatchRanges', () => {
  test.each([
    ['Ask, then ask again', 'ask', ['Ask', 'ask']],
    ['W Łodzi', 'lodzi', ['Łodzi']],
    ['Große Straße heute', 'heute', ['heute']],
    ['Straße', 'stras', ['Straß']],
    ['cafe\u0301 cafe\u0301!', 'cafe', ['cafe\u0301', 'cafe\u0301']],
    ['🙂 well… done', 'done', ['done']],
  ])('in %j the query %j marks %j', (text, query, expectedMatches) => {
    expect(listMatches(text, query)).toEqual(expectedMatches);
  });
});

describe('buildSnippet', () => {
  const filler = 'lorem ipsum '.repeat(40);

  test('marks a match deep in the text', () => {
    const snippet = buildSnippet(`${filler}Żółw\r\n\r\n${filler}`, ['zolw']);

    expect(sliceRanges(snippet)).toEqual(['Żółw']);
  });

  test('starts at a word and shows both cuts', () => {
    const snippet = buildSnippet(`${filler}target ${filler}`, ['target']);

    expect(snippet.text).toMatch(/^…(lorem|ipsum) .*…$/);
  });

  test('ends at a word', () => {
    const snippet = buildSnippet(`target ${filler}`, ['target']);

    expect(snippet.text).toMatch(/ (lorem|ipsum)…$/);
  });

  test('prefers the whole phrase to an earlier single term', () => {
    const snippet = buildSnippet(`question ${filler}an open question`, ['open', 'question']);

    expect(snippet.text).toContain('open question');
  });

  test('shows the start of a text without a match', () => {
    expect(buildSnippet('Two\nlines', ['absent'])).toEqual({ text: 'Two lines', ranges: [] });
  });
});
