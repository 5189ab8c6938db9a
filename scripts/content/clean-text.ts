/** Prepares text for display: removes stray invisible characters and changes no letter or mark. */
export function cleanText(text: string): string {
  const visibleText = removeStrayNonJoiners(removeInvisibleCharacters(text));
  return attachIsolatedMarks(collapseWhitespace(visibleText)).normalize('NFC');
}

/** Replaces presentation forms, as pasted from a PDF, and the yeh and kaf of Arabic keyboards. */
export function foldArabicForms(text: string): string {
  return text
    .replace(/[\ufb50-\ufdff\ufe70-\ufefc]/g, (form) => form.normalize('NFKC'))
    .normalize('NFC')
    .replace(/[\u0649\u064a]/g, 'ی')
    .replace(/\u0643/g, 'ک');
}

/** Removes control and format characters (ZWJ, direction marks), except whitespace and ZWNJ. */
function removeInvisibleCharacters(text: string): string {
  return text.replace(/(?![\t\n\r\u200c])[\p{Cc}\p{Cf}]/gu, '');
}

/** A ZWNJ has an effect only between two letters, and only once. */
function removeStrayNonJoiners(text: string): string {
  return text
    .replace(/\u200c+/g, '\u200c')
    .replace(/(?<!\p{L}\p{M}*)\u200c|\u200c(?!\p{M}*\p{L})/gu, '');
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A combining mark between two spaces belongs to the preceding word. */
function attachIsolatedMarks(text: string): string {
  return text.replace(/ (\p{M}+)(?= |$)/gu, '$1');
}
