import { HttpException, HttpStatus, PreconditionFailedException } from '@nestjs/common';
import type { Response } from 'express';

const SUFFIX_RANGE_PATTERN = /^bytes=-(\d+)$/;
const UNSATISFIABLE_RANGE = -1;

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

interface ContentSelection {
  status: HttpStatus;
  range: ByteRange;
}

/**
 * Evaluates the request's preconditions and range, in the order of RFC 9110 section 13.2.2.
 * `response` must already have its ETag.
 */
export function selectContent(response: Response, fileBytes: number): ContentSelection {
  const request = response.req;
  const etag = response.get('ETag');
  const wholeFile = { start: 0, end: fileBytes - 1 };

  const ifMatch = request.get('If-Match') ?? '*';
  if (ifMatch !== '*' && !ifMatch.split(',').some((candidate) => candidate.trim() === etag)) {
    throw new PreconditionFailedException(`If-Match does not contain the ETag ${etag}`);
  }
  if (request.fresh) return { status: HttpStatus.NOT_MODIFIED, range: wholeFile };

  const isRangeCurrent = (request.get('If-Range') ?? etag) === etag;
  const range = isRangeCurrent ? parseByteRange(response, fileBytes) : undefined;
  return range
    ? { status: HttpStatus.PARTIAL_CONTENT, range }
    : { status: HttpStatus.OK, range: wholeFile };
}

/** Returns undefined for a missing or malformed header, another unit, or several ranges. */
function parseByteRange(response: Response, fileBytes: number): ByteRange | undefined {
  const header = response.req.get('Range');
  if (!header?.startsWith('bytes=')) return undefined;

  // Express rejects a suffix longer than the file, which RFC 9110 defines as the whole file.
  const suffixBytes = Number(SUFFIX_RANGE_PATTERN.exec(header)?.[1] ?? 0);
  if (suffixBytes > fileBytes) return { start: 0, end: fileBytes - 1 };

  const ranges = response.req.range(fileBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.setHeader('Content-Range', `bytes */${fileBytes}`);
    const message = `Range is outside the file's ${fileBytes} bytes`;
    throw new HttpException(message, HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE);
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}
