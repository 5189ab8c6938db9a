import {
  Controller,
  Get,
  Head,
  HttpException,
  HttpStatus,
  Logger,
  NotFoundException,
  Param,
  Res,
} from '@nestjs/common';
import { ApiOperation, ApiParam, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { ApiAudioResponses } from './api-audio-responses.decorator.js';
import type { AudioObject } from './audio-object.entity.js';
import { AudioService } from './audio.service.js';
import { MediaDirectoryService } from './media-directory.service.js';
import { OBJECT_KEY_PARAMETER, ObjectKeyPipe } from './object-key.pipe.js';

/** Larger than Node's 64 KiB default: fewer reads per file, for more memory per connection. */
const READ_BUFFER_BYTES = 512 * 1024;

const objectKeyPipe = new ObjectKeyPipe(HttpStatus.NOT_FOUND);

type SendFileError = NodeJS.ErrnoException & { status?: number };

@ApiTags('Audio')
@ApiParam(OBJECT_KEY_PARAMETER)
@Controller('audio/:objectKey')
export class AudioDownloadController {
  private readonly logger = new Logger(AudioDownloadController.name);

  constructor(
    private readonly audioService: AudioService,
    private readonly mediaDirectory: MediaDirectoryService,
  ) {}

  @Head()
  @ApiOperation({ summary: 'Read the headers of a recitation' })
  @ApiAudioResponses()
  getAudioHeaders(
    @Param('objectKey', objectKeyPipe) objectKey: string,
    @Res() response: Response,
  ): Promise<void> {
    return this.getAudio(objectKey, response);
  }

  @Get()
  @ApiOperation({ summary: 'Stream or download a recitation' })
  @ApiAudioResponses({ 'audio/*': { schema: { type: 'string', format: 'binary' } } })
  async getAudio(
    @Param('objectKey', objectKeyPipe) objectKey: string,
    @Res() response: Response,
  ): Promise<void> {
    const audioObject = await this.audioService.findObject(objectKey);
    if (!audioObject) throw new NotFoundException(`Unknown objectKey ${objectKey}`);

    const error = await this.sendFile(audioObject, response);
    if (error && !isClientAbort(error)) throw this.convertError(error, objectKey);
  }

  private sendFile(
    { objectKey, contentType, sha256 }: AudioObject,
    response: Response,
  ): Promise<SendFileError | undefined> {
    const options = {
      root: this.mediaDirectory.rootDirectory,
      highWaterMark: READ_BUFFER_BYTES,
      headers: {
        'Cache-Control': 'public, max-age=31536000, immutable',
        'Content-Type': contentType,
        ETag: `"${sha256}"`,
        'X-Content-Type-Options': 'nosniff',
      },
    };
    return new Promise((resolve) => response.sendFile(objectKey, options, resolve));
  }

  private convertError(error: SendFileError, objectKey: string): Error {
    if (error.code === 'ENOENT') {
      this.logger.error(`objectKey ${objectKey} has a row but no file in MEDIA_DIRECTORY`);
      // On a 404, the publishing command uploads the file again.
      return new NotFoundException(`The file of objectKey ${objectKey} is missing`);
    }
    const { status = HttpStatus.INTERNAL_SERVER_ERROR } = error;
    const isClientError = status < HttpStatus.INTERNAL_SERVER_ERROR;
    return isClientError ? new HttpException(error.message, status) : error;
  }
}

/** Players abort their request at every seek. A write to their closed socket fails with EPIPE. */
function isClientAbort(error: SendFileError): boolean {
  return error.code === 'ECONNABORTED' || error.syscall === 'write';
}
