import { createHash, randomUUID } from 'node:crypto';
import {
  access,
  constants,
  type FileHandle,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import {
  HttpException,
  HttpStatus,
  Inject,
  Injectable,
  InternalServerErrorException,
  Logger,
  NotFoundException,
  type OnModuleInit,
  ServiceUnavailableException,
} from '@nestjs/common';
import { type Environment, environmentConfig } from '../config/environment.js';

/** Exceeds the request timeout, so no instance is still writing an older file. */
const MAX_TEMPORARY_FILE_AGE_MS = 24 * 60 * 60_000;
const NO_SPACE_CODES = ['ENOSPC', 'EDQUOT'];

/** The files under MEDIA_DIRECTORY. Each object is one file, named by its objectKey. */
@Injectable()
export class MediaDirectoryService implements OnModuleInit {
  private readonly logger = new Logger(MediaDirectoryService.name);
  private readonly rootDirectory: string;
  /** On the same volume as the objects, so that publishing is an atomic rename. */
  private readonly temporaryDirectory: string;

  constructor(@Inject(environmentConfig.KEY) environment: Environment) {
    this.rootDirectory = path.resolve(environment.MEDIA_DIRECTORY);
    this.temporaryDirectory = path.join(this.rootDirectory, '.uploads');
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.temporaryDirectory, { recursive: true });
    await this.removeExpiredTemporaryFiles();
  }

  async assertReadable(): Promise<void> {
    await access(this.rootDirectory, constants.R_OK).catch(throwVolumeError);
  }

  /** Opens an object's file, after checking its size. The caller closes it. */
  async openFile(objectKey: string, expectedBytes: number): Promise<FileHandle> {
    const file = await open(path.join(this.rootDirectory, objectKey)).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throwVolumeError(error);
        this.logger.error(`objectKey ${objectKey} has a row but no file in MEDIA_DIRECTORY`);
        throw new NotFoundException(`The file of objectKey ${objectKey} is missing`);
      },
    );
    try {
      const { size } = await file.stat().catch(throwVolumeError);
      if (size === expectedBytes) return file;
      throw new InternalServerErrorException(
        `The file of objectKey ${objectKey} has ${size} bytes, expected ${expectedBytes}`,
      );
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** Runs `task` with an unused path, then removes the file unless `task` has published it. */
  async withTemporaryFile<Result>(
    task: (temporaryPath: string) => Promise<Result>,
  ): Promise<Result> {
    await mkdir(this.temporaryDirectory, { recursive: true }).catch(throwVolumeError);
    const temporaryPath = path.join(this.temporaryDirectory, `${Date.now()}-${randomUUID()}`);
    try {
      return await task(temporaryPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  /** Streams `content` to the disk and returns its sha256. */
  async writeTemporaryFile(temporaryPath: string, content: AsyncIterable<Buffer>): Promise<string> {
    const hash = createHash('sha256');
    async function* hashChunks(): AsyncIterable<Buffer> {
      for await (const chunk of content) {
        hash.update(chunk);
        yield chunk;
      }
    }
    await writeFile(temporaryPath, hashChunks(), { flush: true }).catch(throwVolumeError);
    return hash.digest('hex');
  }

  async publishFile(temporaryPath: string, objectKey: string): Promise<void> {
    await rename(temporaryPath, path.join(this.rootDirectory, objectKey)).catch(throwVolumeError);
  }

  /** A killed process leaves its temporary files. Each name starts with its creation time. */
  private async removeExpiredTemporaryFiles(): Promise<void> {
    for (const fileName of await readdir(this.temporaryDirectory)) {
      if (Date.now() - Number.parseInt(fileName, 10) > MAX_TEMPORARY_FILE_AGE_MS) {
        await rm(path.join(this.temporaryDirectory, fileName), { force: true });
      }
    }
  }
}

/** The response names only the error's code, because its message contains the server's paths. */
function throwVolumeError(cause: NodeJS.ErrnoException): never {
  const { code = cause.name } = cause;
  if (NO_SPACE_CODES.includes(code)) {
    const message = `MEDIA_DIRECTORY has no free space (${code})`;
    throw new HttpException(message, HttpStatus.INSUFFICIENT_STORAGE, { cause });
  }
  throw new ServiceUnavailableException(`MEDIA_DIRECTORY is unavailable (${code})`, { cause });
}
