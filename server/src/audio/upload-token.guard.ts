import { hash, timingSafeEqual } from 'node:crypto';
import {
  type CanActivate,
  type ExecutionContext,
  ForbiddenException,
  Inject,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { type Environment, environmentConfig } from '../config/environment.js';

@Injectable()
export class UploadTokenGuard implements CanActivate {
  constructor(@Inject(environmentConfig.KEY) private readonly environment: Environment) {}

  canActivate(context: ExecutionContext): boolean {
    const expectedToken = this.environment.UPLOAD_TOKEN;
    if (expectedToken === undefined) {
      throw new ForbiddenException('Uploads are disabled: the server has no UPLOAD_TOKEN');
    }
    const http = context.switchToHttp();
    const token = http.getRequest<Request>().headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token !== undefined && areTokensEqual(token, expectedToken)) return true;

    http.getResponse<Response>().setHeader('WWW-Authenticate', 'Bearer');
    throw new UnauthorizedException("The bearer token does not match the server's UPLOAD_TOKEN");
  }
}

/** Compares digests, because timingSafeEqual needs inputs of equal length. */
function areTokensEqual(token: string, expectedToken: string): boolean {
  return timingSafeEqual(hash('sha256', token, 'buffer'), hash('sha256', expectedToken, 'buffer'));
}
