import {
  BadRequestException,
  createParamDecorator,
  type ExecutionContext,
  HttpException,
  HttpStatus,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import { isHash } from 'class-validator';
import type { Request } from 'express';
import type { AudioObject } from './audio-object.entity.js';

export const MAX_UPLOAD_BYTES = 40_000_000;
export const SHA256_HEADER = 'X-Content-SHA256';

export type DeclaredContent = Omit<AudioObject, 'objectKey'>;

/** Validates what an upload declares about its body, before any of the body is read. */
export const UploadHeaders = createParamDecorator(
  (_data: unknown, context: ExecutionContext): DeclaredContent => {
    const request = context.switchToHttp().getRequest<Request>();
    return {
      bytes: parseContentLength(request),
      contentType: parseContentType(request),
      sha256: parseSha256(request),
    };
  },
);

/** Node's HTTP parser ends the body at Content-Length, so this limit also bounds the stream. */
function parseContentLength(request: Request): number {
  const header = request.get('Content-Length');
  if (header === undefined) {
    throw new HttpException('Content-Length is required', HttpStatus.LENGTH_REQUIRED);
  }
  const bytes = Number(header);
  if (bytes === 0) throw new BadRequestException('Content-Length must be greater than 0');
  if (bytes > MAX_UPLOAD_BYTES) {
    throw new PayloadTooLargeException(`Content-Length ${bytes} exceeds ${MAX_UPLOAD_BYTES}`);
  }
  return bytes;
}

function parseContentType(request: Request): string {
  const contentType = request.is('audio/*');
  if (!contentType) throw new UnsupportedMediaTypeException('Content-Type must be audio/*');
  return contentType;
}

function parseSha256(request: Request): string {
  const sha256 = request.get(SHA256_HEADER) ?? '';
  if (!isHash(sha256, 'sha256')) {
    throw new BadRequestException(`${SHA256_HEADER} must be 64 hexadecimal digits`);
  }
  return sha256.toLowerCase();
}
