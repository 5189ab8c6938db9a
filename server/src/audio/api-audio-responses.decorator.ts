import { applyDecorators, HttpStatus } from '@nestjs/common';
import { ApiHeader, ApiResponse, type ApiResponseOptions } from '@nestjs/swagger';

/** The OpenAPI description that GET and HEAD share. `content` is the body of a 200 or 206. */
export function ApiAudioResponses(content?: ApiResponseOptions['content']): MethodDecorator {
  return applyDecorators(
    ApiHeader({ name: 'Range', required: false, description: 'One byte range.' }),
    ApiHeader({ name: 'If-Range', required: false, description: 'The ETag of a partial copy.' }),
    ApiHeader({ name: 'If-None-Match', required: false, description: 'The ETag of a full copy.' }),
    ApiResponse({ status: HttpStatus.OK, description: 'The whole file.', content }),
    ApiResponse({ status: HttpStatus.PARTIAL_CONTENT, description: 'The byte range.', content }),
    ApiResponse({ status: HttpStatus.NOT_MODIFIED, description: 'If-None-Match is the ETag.' }),
    ApiResponse({ status: HttpStatus.NOT_FOUND, description: 'No file has this objectKey.' }),
    ApiResponse({
      status: HttpStatus.PRECONDITION_FAILED,
      description: 'If-Match is another ETag.',
    }),
    ApiResponse({
      status: HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
      description: 'The range is outside the file.',
    }),
    ApiResponse({
      status: HttpStatus.INTERNAL_SERVER_ERROR,
      description: "The file's size differs from its row.",
    }),
    ApiResponse({
      status: HttpStatus.SERVICE_UNAVAILABLE,
      description: 'The database or the volume is unavailable.',
    }),
  );
}
