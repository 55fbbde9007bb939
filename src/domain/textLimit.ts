export const MAX_TEXT_LENGTH = 100_000;

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

const countCodePoints = (text: string): number =>
  text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);

const formatNumber = (value: number): string => value.toLocaleString('en-US');

/** The message for a change that would make `text`, or undefined when it is within the limit. */
export const getTextLimitError = (text: string): string | undefined => {
  if (text.length <= MAX_TEXT_LENGTH) return undefined;
  const excessCount = countCodePoints(text) - MAX_TEXT_LENGTH;
  if (excessCount <= 0) return undefined;
  return `That wasn’t added: it would go ${formatNumber(excessCount)} over the limit of ${formatNumber(MAX_TEXT_LENGTH)} characters. What you had is unchanged.`;
};

export const isBlankText = (text: string): boolean => !/\S/.test(text);

export const hasText = (text: string | undefined): text is string =>
  text !== undefined && !isBlankText(text);
