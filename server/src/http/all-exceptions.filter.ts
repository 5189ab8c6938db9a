import { type ArgumentsHost, Catch, HttpException, Logger } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { Response } from 'express';

@Catch()
export class AllExceptionsFilter extends BaseExceptionFilter {
  private readonly logger = new Logger(AllExceptionsFilter.name);

  override catch(exception: unknown, host: ArgumentsHost): void {
    // The base filter logs no HttpException.
    if (exception instanceof HttpException && exception.getStatus() >= 500) {
      const { message, cause } = exception;
      this.logger.error(message, cause instanceof Error ? cause.stack : undefined);
    }
    const response = host.switchToHttp().getResponse<Response>();
    if (!response.headersSent) {
      // A CDN would otherwise serve the error after the object is uploaded or repaired.
      response.removeHeader('ETag');
      response.setHeader('Cache-Control', 'no-store');
    }
    super.catch(exception, host);
  }
}
