// Hermes takes number formats from the operating system, so these do not use Intl.
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Replaces Latin digits, and the separators between them, with their Persian forms. */
export function localizeDigits(text: string): string {
  return text
    .replace(/(\d),(?=\d{3})/g, '$1٬')
    .replace(/^(\D*[\d٬]+)\.(\d{1,2}\D*)$/, '$1٫$2')
    .replace(/\d/g, (digit) => PERSIAN_DIGITS.charAt(Number(digit)));
}

export function formatNumber(value: number): string {
  return localizeDigits(String(value).replace(/\B(?=(\d{3})+(?!\d))/g, ','));
}

/** Formats `durationMs` as minutes and seconds. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return localizeDigits(`${Math.floor(totalSeconds / 60)}:${seconds}`);
}
