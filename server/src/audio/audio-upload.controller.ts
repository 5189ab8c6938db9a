import {
  BadRequestException,
  Controller,
  HttpStatus,
  Param,
  Put,
  Req,
  Res,
  UseGuards,
} from '@nestjs/common';
import {
  ApiBadRequestResponse,
  ApiBearerAuth,
  ApiBody,
  ApiConflictResponse,
  ApiConsumes,
  ApiCreatedResponse,
  ApiForbiddenResponse,
  ApiHeader,
  ApiOkResponse,
  ApiOperation,
  ApiParam,
  ApiPayloadTooLargeResponse,
  ApiResponse,
  ApiServiceUnavailableResponse,
  ApiTags,
  ApiUnauthorizedResponse,
  ApiUnsupportedMediaTypeResponse,
} from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { AudioObject } from './audio-object.entity.js';
import { AudioService } from './audio.service.js';
import { OBJECT_KEY_PARAMETER, ObjectKeyPipe } from './object-key.pipe.js';
import {
  type DeclaredContent,
  MAX_UPLOAD_BYTES,
  SHA256_HEADER,
  UploadHeaders,
} from './upload-headers.decorator.js';
import { UploadTokenGuard } from './upload-token.guard.js';

@ApiTags('Audio')
@ApiParam(OBJECT_KEY_PARAMETER)
@ApiBearerAuth()
@UseGuards(UploadTokenGuard)
@Controller('audio/:objectKey')
export class AudioUploadController {
  constructor(private readonly audioService: AudioService) {}

  @Put()
  @ApiOperation({ summary: 'Upload a recitation' })
  @ApiHeader({ name: SHA256_HEADER, required: true, description: 'Of the body, in hexadecimal.' })
  @ApiConsumes('audio/*')
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  @ApiCreatedResponse({ type: AudioObject, description: 'The object was created.' })
  @ApiOkResponse({ type: AudioObject, description: 'The key already had this content.' })
  @ApiBadRequestResponse({ description: 'Invalid objectKey, empty body or wrong sha256.' })
  @ApiUnauthorizedResponse({ description: 'The bearer token is missing or wrong.' })
  @ApiForbiddenResponse({ description: 'The server has no UPLOAD_TOKEN.' })
  @ApiConflictResponse({ description: 'The key already has other content.' })
  @ApiResponse({ status: HttpStatus.LENGTH_REQUIRED, description: 'Content-Length is missing.' })
  @ApiPayloadTooLargeResponse({ description: `The body exceeds ${MAX_UPLOAD_BYTES} bytes.` })
  @ApiUnsupportedMediaTypeResponse({ description: 'Content-Type is not an audio type.' })
  @ApiServiceUnavailableResponse({ description: 'The database or the volume is unavailable.' })
  @ApiResponse({ status: HttpStatus.INSUFFICIENT_STORAGE, description: 'The volume is full.' })
  async uploadAudio(
    @Param('objectKey', new ObjectKeyPipe(HttpStatus.BAD_REQUEST)) objectKey: string,
    @UploadHeaders() declaredContent: DeclaredContent,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<AudioObject> {
    try {
      const declaredObject = { objectKey, ...declaredContent };
      const content = request.iterator({ destroyOnReturn: false });
      const result = await this.audioService.storeObject(declaredObject, content);
      response.status(result.isCreated ? HttpStatus.CREATED : HttpStatus.OK);
      return result.storedObject;
    } catch (error) {
      // As an HttpException, a client's disconnect is not logged as a server error.
      if (request.errored)
        throw new BadRequestException('The upload was aborted', { cause: error });
      // Discards the rest of the body, so that a client that is still sending receives the error.
      request.resume();
      throw error;
    }
  }
}
