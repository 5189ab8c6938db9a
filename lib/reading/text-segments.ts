import type { Couplet, TextSpan } from '@/lib/book/book-package';

export interface TextSegment<Span> {
  text: string;
  /** Null for the text between spans. */
  span: Span | null;
}

/**
 * Splits `text` at the sorted `spans`. `textOffset` is the offset of `text` in the string that the
 * spans refer to; spans outside `text` are ignored.
 */
export function splitText<Span extends TextSpan>(
  text: string,
  spans: readonly Span[],
  textOffset = 0,
): TextSegment<Span>[] {
  const segments: TextSegment<Span>[] = [];
  let cursor = 0;
  for (const span of spans) {
    const start = span.start - textOffset;
    const end = span.end - textOffset;
    if (start < 0 || end > text.length) continue;
    if (start > cursor) segments.push({ text: text.slice(cursor, start), span: null });
    segments.push({ text: text.slice(start, end), span });
    cursor = end;
  }
  if (cursor < text.length) segments.push({ text: text.slice(cursor), span: null });
  return segments;
}

/** Returns the text that a couplet's spans refer to. */
export function joinHemistichs({ first, second }: Couplet): string {
  return `${first}\n${second}`;
}

/** Returns the offset of `second` in the joined text. */
export function getSecondOffset(couplet: Couplet): number {
  return couplet.first.length + 1;
}

export function getSpanText(couplet: Couplet, span: TextSpan): string {
  return joinHemistichs(couplet).slice(span.start, span.end);
}
