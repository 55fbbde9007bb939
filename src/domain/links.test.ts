import { parseMeetingUrl, parseTextUrl } from './links';

it.each([
  ['https://meet.example/a?b=1', 'https://meet.example/a?b=1'],
  [' HTTPS://meet.example/Room\n', 'https://meet.example/Room'],
  ['http://meet.example/', undefined],
  ['javascript:alert(1)', undefined],
  ['https://', undefined],
  [undefined, undefined],
])('parseMeetingUrl(%j) is %j', (url, expected) => {
  expect(parseMeetingUrl(url)).toBe(expected);
});

it.each([
  ['http://school.example', 'http://school.example'],
  ['mailto:office@school.example', 'mailto:office@school.example'],
  ['tel:123', undefined],
  ['file:///etc/hosts', undefined],
  ['/relative', undefined],
])('parseTextUrl(%j) is %j', (url, expected) => {
  expect(parseTextUrl(url)).toBe(expected);
});
