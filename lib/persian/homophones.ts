/** Maps the letters of one sound to one letter. Every offset of `normText` stays valid. */
export function foldHomophones(normText: string): string {
  // Without a JIT, a pattern of one letter is many times faster than a character class.
  return normText
    .replace(/ح/g, 'ه')
    .replace(/ث/g, 'س')
    .replace(/ص/g, 'س')
    .replace(/ذ/g, 'ز')
    .replace(/ض/g, 'ز')
    .replace(/ظ/g, 'ز')
    .replace(/ط/g, 'ت')
    .replace(/غ/g, 'ق');
}
