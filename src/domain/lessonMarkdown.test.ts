import { getLessonParser, listImageUrls } from './lessonMarkdown';

const IMAGE_URL = 'https://media.example/a.png';

const listLinkUrls = markdown =>
  getLessonParser()
    .parseInline(markdown, {})[0]
    .children.filter(token => token.type === 'link_open')
    .map(token => token.attrGet('href'));

test.each([
  ['an inline image with a title', `![A](${IMAGE_URL} "Title")`, [IMAGE_URL]],
  ['a reference image', `![A][figure]\r\n\r\n[figure]: ${IMAGE_URL}`, [IMAGE_URL]],
  ['an image in a table', `| A |\n| - |\n| ![](${IMAGE_URL}) |`, [IMAGE_URL]],
  ['a repeated image', `![](${IMAGE_URL}) ![](${IMAGE_URL})`, [IMAGE_URL]],
  ['a name with a space', '![](<https://media.example/a b>)', ['https://media.example/a%20b']],
  ['an image in code', `\`![](${IMAGE_URL})\``, []],
  ['an HTML image', `<img src="${IMAGE_URL}">`, []],
  ['a relative or embedded image', '![](a.png) ![](data:image/png;base64,AAAA)', []],
])('listImageUrls handles %s', (_name, markdown, expectedUrls) => {
  expect(listImageUrls(markdown)).toEqual(expectedUrls);
});

test.each([
  ['See https://school.example/a?b=1.', ['https://school.example/a?b=1']],
  ['See www.example.com/faq, then ask.', ['https://www.example.com/faq']],
  ['Open "www.example.com/faq" first.', ['https://www.example.com/faq']],
  ['Open “https://example.com/faq”, then ask.', ['https://example.com/faq']],
  ['Open „www.example.com/faq.“', ['https://www.example.com/faq']],
  ['See https://example.com/%C2%ABGROW%C2%BB', ['https://example.com/%C2%ABGROW%C2%BB']],
  ['<p>www.example.com/faq</p>', ['https://www.example.com/faq']],
  ['See www.example.com/Anchoring_(NLP).', ['https://www.example.com/Anchoring_(NLP)']],
  ['See www.szkoła.example.', ['https://www.xn--szkoa-n7a.example']],
  ['Write to office@example.com.', ['mailto:office@example.com']],
  ['Open notes.md and listen.It helps.', []],
  ['[Run](javascript:alert(1))', []],
])('the links of %j are %j', (markdown, expectedUrls) => {
  expect(listLinkUrls(markdown)).toEqual(expectedUrls);
});

test('a closing quote after a bare address stays in the text', () => {
  expect(getLessonParser().renderInline('“https://example.com/faq”')).toBe(
    '“<a href="https://example.com/faq">https://example.com/faq</a>”'
  );
});

test('a heading after a byte order mark is a heading', () => {
  expect(getLessonParser().parse('\uFEFF# Listening', {})[0].type).toBe('heading_open');
});
