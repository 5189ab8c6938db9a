import { Controller, Get, Head, HttpStatus, Param, Res } from '@nestjs/common';
import { ApiOperation, ApiParam, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { selectContent } from '../http/select-content.js';
import { writeFileRange } from '../http/write-file-range.js';
import { ApiAudioResponses } from './api-audio-responses.decorator.js';
import type { AudioObject } from './audio-object.entity.js';
import { AudioService } from './audio.service.js';
import { MediaDirectoryService } from './media-directory.service.js';
import { OBJECT_KEY_PARAMETER, ObjectKeyPipe } from './object-key.pipe.js';

const objectKeyPipe = new ObjectKeyPipe(HttpStatus.NOT_FOUND);

@ApiTags('Audio')
@ApiParam(OBJECT_KEY_PARAMETER)
@Controller('audio/:objectKey')
export class AudioDownloadController {
  constructor(
    private readonly audioService: AudioService,
    private readonly mediaDirectory: MediaDirectoryService,
  ) {}

  @Head()
  @ApiOperation({
    summary: 'Read the headers of a recitation',
    description: 'Bypasses the metadata cache, so a 200 means that the row and the file exist.',
  })
  @ApiAudioResponses()
  async getAudioHeaders(
    @Param('objectKey', objectKeyPipe) objectKey: string,
    @Res() response: Response,
  ): Promise<void> {
    return this.streamObject(await this.audioService.loadObject(objectKey), response);
  }

  @Get()
  @ApiOperation({ summary: 'Stream or download a recitation' })
  @ApiAudioResponses({ 'audio/*': { schema: { type: 'string', format: 'binary' } } })
  async getAudio(
    @Param('objectKey', objectKeyPipe) objectKey: string,
    @Res() response: Response,
  ): Promise<void> {
    return this.streamObject(await this.audioService.getCachedObject(objectKey), response);
  }

  private async streamObject(
    { objectKey, bytes, contentType, sha256 }: AudioObject,
    response: Response,
  ): Promise<void> {
    response.setHeader('ETag', `"${sha256}"`);
    const { status, range } = selectContent(response, bytes);
    const file = await this.mediaDirectory.openFile(objectKey, bytes);
    try {
      if (status === HttpStatus.PARTIAL_CONTENT) {
        response.setHeader('Content-Range', `bytes ${range.start}-${range.end}/${bytes}`);
      }
      response.writeHead(status, {
        'Accept-Ranges': 'bytes',
        'Cache-Control': 'public, max-age=31536000, immutable',
        'Content-Length': range.end + 1 - range.start,
        'Content-Type': contentType,
        'X-Content-Type-Options': 'nosniff',
      });
      const hasBody = response.req.method === 'GET' && status !== HttpStatus.NOT_MODIFIED;
      if (hasBody) await writeFileRange(file, range, response);
      response.end();
    } finally {
      await file.close();
    }
  }
}
