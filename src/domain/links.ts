const MEETING_URL_PATTERN = /^https:\/\/[^\s/?#]+\S*$/i;
const TEXT_URL_PATTERN = /^(https?:\/\/[^\s/?#]|mailto:\S)\S*$/i;

// Android matches a scheme in lower case only.
const matchUrl = (url: string | undefined, pattern: RegExp): string | undefined =>
  pattern.exec(url?.trim() ?? '')?.[0].replace(/^\w+:/, scheme => scheme.toLowerCase());

/** Returns `url`, ready to open, when it is `https:`. */
export const parseMeetingUrl = (url: string | undefined): string | undefined =>
  matchUrl(url, MEETING_URL_PATTERN);

/** Returns `url`, ready to open, when it is `http:`, `https:` or `mailto:`. */
export const parseTextUrl = (url: string): string | undefined => matchUrl(url, TEXT_URL_PATTERN);
