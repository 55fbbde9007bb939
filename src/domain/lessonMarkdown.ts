import MarkdownIt, { type StateCore, type Token } from 'markdown-it';

const REMOTE_IMAGE_PATTERN = /^https?:\/\//i;
const CLOSING_QUOTE_PATTERN = /[.,!?]?[“”‘’«»]+$/;
const OPENING_QUOTE_PATTERN = /[„“‘«»]/;

let parser: MarkdownIt | undefined;

const isImage = (token: Token | undefined): boolean => token?.type === 'image';

/**
 * Closes emphasis and links before each image and reopens them after it, because the renderer
 * cannot nest a view in text. An image keeps its link as the `href` attribute.
 */
const hoistImages = (state: StateCore, tokens: Token[]): Token[] => {
  const openTokens: Token[] = [];
  const createToken = (opening: Token, nesting: 1 | -1): Token =>
    Object.assign(new state.Token(opening.type, opening.tag, nesting), { attrs: opening.attrs });

  return tokens.flatMap((token, index) => {
    if (token.nesting === 1) openTokens.push(token);
    if (token.nesting === -1) openTokens.pop();
    if (token.type === 'softbreak' && (isImage(tokens[index - 1]) || isImage(tokens[index + 1]))) {
      return [];
    }
    if (!isImage(token)) return [token];

    const href = openTokens.find(opening => opening.type === 'link_open')?.attrGet('href');
    if (href) token.attrSet('href', href);
    return [
      ...openTokens.map(opening => createToken(opening, -1)).reverse(),
      token,
      ...openTokens.map(opening => createToken(opening, 1)),
    ];
  });
};

/** The linkifier ends a bare address before a straight quote, but not before a typographic one. */
const moveQuotesOutOfLinks = (state: StateCore, tokens: Token[]): Token[] =>
  tokens.flatMap((token, index) => {
    if (token.type !== 'link_close' || token.markup !== 'linkify') return [token];
    const [opening, address] = tokens.slice(index - 2, index);
    const quote = address?.content.match(CLOSING_QUOTE_PATTERN)?.[0];
    if (!opening || !address || !quote) return [token];
    const unquotedAddress = address.content.slice(0, -quote.length);
    // A pair of quotes within the address belongs to it.
    if (OPENING_QUOTE_PATTERN.test(unquotedAddress)) return [token];

    address.content = unquotedAddress;
    opening.attrSet('href', opening.attrGet('href')?.slice(0, -encodeURI(quote).length) ?? '');
    return [token, Object.assign(new state.Token('text', '', 0), { content: quote })];
  });

const adaptInlineTokens = (state: StateCore): void => {
  for (const block of state.tokens) {
    if (!block.children) continue;
    // The renderer treats a hard break as a block, which ends the emphasis around it.
    for (const token of block.children) if (token.type === 'hardbreak') token.type = 'softbreak';
    block.children = hoistImages(state, moveQuotesOutOfLinks(state, block.children));
  }
};

/** The parser of lesson text. Raw HTML stays text, and bare addresses become links. */
export const getLessonParser = (): MarkdownIt => {
  if (!parser) {
    parser = new MarkdownIt({ html: false, linkify: true });
    // Without this, a file name such as "notes.md" and a missing space after a period are links.
    parser.linkify.set({ fuzzyLink: false });
    parser.linkify.add('www.', {
      validate: (text, index, linkify) => {
        // The address ends where it would with a scheme. The length excludes the prefix.
        const prefix = '//www.';
        const length = linkify.testSchemaAt(prefix + text.slice(index), 'https:', 0);
        return Math.max(0, length - prefix.length);
      },
      normalize: match => {
        match.url = `https://${match.url}`;
      },
    });
    parser.core.ruler.after('normalize', 'strip_byte_order_mark', state => {
      state.src = state.src.replace(/^\uFEFF/, '');
    });
    parser.core.ruler.push('adapt_inline_tokens', adaptInlineTokens);
  }
  return parser;
};

export const isRemoteImageUrl = (url: string): boolean => REMOTE_IMAGE_PATTERN.test(url);

/** The distinct http(s) image URLs of `markdown`, exactly as the renderer requests them. */
export const listImageUrls = (markdown: string): string[] => {
  if (!markdown.includes('![')) return [];
  const urls = getLessonParser()
    .parse(markdown, {})
    .flatMap(block => block.children ?? [])
    .filter(isImage)
    .map(image => image.attrGet('src') ?? '');
  return [...new Set(urls.filter(isRemoteImageUrl))];
};
