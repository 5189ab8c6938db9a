import { HttpException, type HttpStatus, type PipeTransform } from '@nestjs/common';
import type { ApiParamOptions } from '@nestjs/swagger';

/** A key is also a file name. Upper case is excluded because some file systems ignore case. */
const OBJECT_KEY_PATTERN = /^[a-z0-9][a-z0-9._-]{0,127}$/;

export const OBJECT_KEY_PARAMETER: ApiParamOptions = {
  name: 'objectKey',
  schema: { type: 'string', pattern: OBJECT_KEY_PATTERN.source },
};

export class ObjectKeyPipe implements PipeTransform<string, string> {
  constructor(private readonly errorStatus: HttpStatus) {}

  transform(objectKey: string): string {
    if (OBJECT_KEY_PATTERN.test(objectKey)) return objectKey;
    throw new HttpException(`objectKey must match ${OBJECT_KEY_PATTERN.source}`, this.errorStatus);
  }
}
