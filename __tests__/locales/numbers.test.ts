import { formatDuration, formatNumber, localizeDigits } from '@/locales/numbers';

test.each([
  [0, '۰'],
  [4064, '۴٬۰۶۴'],
  [1234567, '۱٬۲۳۴٬۵۶۷'],
  [0.75, '۰٫۷۵'],
  [1024.5, '۱٬۰۲۴٫۵'],
])('formatNumber formats %d', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

test.each([
  ['a price', '$4.99', '$۴٫۹۹'],
  ['a version', '1.0.2', '۱.۰.۲'],
])('localizeDigits converts %s', (_kind, text, expectedText) => {
  expect(localizeDigits(text)).toBe(expectedText);
});

test.each([
  [999, '۰:۰۰'],
  [668_000, '۱۱:۰۸'],
])('formatDuration formats %i ms', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
