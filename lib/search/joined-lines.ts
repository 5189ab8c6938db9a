/**
 * Many texts as the lines of one string. Without a JIT, `indexOf` on one long string is much faster
 * than a loop over the texts.
 */
export interface JoinedLines {
  text: string;
  lines: string[];
  lineIndexesByOffset: Uint32Array;
}

export function indexLines(text: string): JoinedLines {
  const lineIndexesByOffset = new Uint32Array(text.length);
  const lines = text.split('\n');
  let startOffset = 0;
  lines.forEach(({ length }, lineIndex) => {
    lineIndexesByOffset.fill(lineIndex, startOffset, startOffset + length);
    startOffset += length + 1;
  });
  return { text, lines, lineIndexesByOffset };
}

/** Calls `visit` for each occurrence of the non-empty `substring`, in order. */
export function visitOccurrences(
  { text, lineIndexesByOffset }: JoinedLines,
  substring: string,
  visit: (lineIndex: number, offset: number) => void,
): void {
  let offset = text.indexOf(substring);
  while (offset !== -1) {
    visit(lineIndexesByOffset[offset] ?? 0, offset);
    offset = text.indexOf(substring, offset + substring.length);
  }
}

/** Returns the indexes of the lines that contain the non-empty `substring`, ascending. */
export function findLineIndexes(lines: JoinedLines, substring: string): number[] {
  const lineIndexes: number[] = [];
  let previousIndex = -1;
  visitOccurrences(lines, substring, (lineIndex) => {
    if (lineIndex !== previousIndex) lineIndexes.push(lineIndex);
    previousIndex = lineIndex;
  });
  return lineIndexes;
}
