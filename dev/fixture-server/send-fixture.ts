import { extname } from 'node:path';
import type { Request, Response } from 'express';

export type Fault =
  | { type: 'delay'; delayMs: number }
  /** Sends `afterBytes` of the body and leaves the connection open. */
  | { type: 'stall'; afterBytes: number }
  /** Sends `afterBytes` of the body and closes the connection. */
  | { type: 'drop'; afterBytes: number }
  /** Inverts every bit of the body and keeps its length. */
  | { type: 'corrupt' }
  | { type: 'error'; statusCode: number };

/** Sends `content`, or its first requested range, with `fault` applied. Returns the byte count. */
export function sendFixture(
  request: Request,
  response: Response,
  content: Uint8Array | undefined,
  fault: Fault | null,
): number {
  if (content === undefined) {
    response.sendStatus(404);
    return 0;
  }
  if (fault?.type === 'error') {
    response.sendStatus(fault.statusCode);
    return 0;
  }
  const ranges = request.range(content.length);
  if (typeof ranges === 'number') {
    response.set('Content-Range', `bytes */${content.length}`).sendStatus(416);
    return 0;
  }
  const range = ranges?.[0];
  const body = range ? content.subarray(range.start, range.end + 1) : content;
  if (range) {
    response.status(206);
    response.set('Content-Range', `bytes ${range.start}-${range.end}/${content.length}`);
  }
  response.type(extname(request.path));
  response.set({ 'Accept-Ranges': 'bytes', 'Content-Length': String(body.length) });
  sendBody(response, body, fault);
  return fault && 'afterBytes' in fault ? Math.min(fault.afterBytes, body.length) : body.length;
}

function sendBody(response: Response, body: Uint8Array, fault: Fault | null): void {
  switch (fault?.type) {
    case 'delay': {
      const timeoutId = setTimeout(() => response.end(body), fault.delayMs);
      response.on('close', () => clearTimeout(timeoutId));
      break;
    }
    case 'stall':
      response.write(body.subarray(0, fault.afterBytes));
      break;
    case 'drop':
      response.write(body.subarray(0, fault.afterBytes), () => response.destroy());
      break;
    case 'corrupt':
      response.end(body.map((byte) => byte ^ 0xff));
      break;
    default:
      response.end(body);
  }
}
