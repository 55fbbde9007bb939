import { formatBytes } from './formatBytes';

test.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [16_383, '16 KB'],
  [999_600, '1 MB'],
  [4_240_000, '4.2 MB'],
  [128_400_000, '128 MB'],
  [24_600_000_000, '24.6 GB'],
])('%d bytes read "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected.replace(' ', '\u00a0'));
});
