import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AudioDownloadController } from './audio-download.controller.js';
import { AudioObject } from './audio-object.entity.js';
import { AudioUploadController } from './audio-upload.controller.js';
import { AudioService } from './audio.service.js';
import { MediaDirectoryService } from './media-directory.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([AudioObject])],
  controllers: [AudioDownloadController, AudioUploadController],
  providers: [AudioService, MediaDirectoryService],
  exports: [MediaDirectoryService],
})
export class AudioModule {}
