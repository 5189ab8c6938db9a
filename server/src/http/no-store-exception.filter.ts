import { type ArgumentsHost, Catch } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { Response } from 'express';

/** Keeps errors out of caches: a CDN would otherwise serve a 404 after the object is uploaded. */
@Catch()
export class NoStoreExceptionFilter extends BaseExceptionFilter {
  override catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (!response.headersSent) {
      // sendFile sets the file's headers before it rejects a range or a precondition.
      response.removeHeader('Content-Type');
      response.removeHeader('ETag');
      response.setHeader('Cache-Control', 'no-store');
    }
    super.catch(exception, host);
  }
}
