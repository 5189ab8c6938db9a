import {
  BadRequestException,
  ConflictException,
  HttpException,
  Injectable,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LRUCache } from 'lru-cache';
import { Repository } from 'typeorm';
import { AudioObject } from './audio-object.entity.js';
import { MediaDirectoryService } from './media-directory.service.js';

const MAX_CACHED_OBJECT_COUNT = 10_000;

interface StoreResult {
  storedObject: AudioObject;
  isCreated: boolean;
}

@Injectable()
export class AudioService {
  /** Rows are immutable and unknown keys are not cached, so instances need no invalidation. */
  private readonly cache = new LRUCache<string, AudioObject>({ max: MAX_CACHED_OBJECT_COUNT });

  constructor(
    @InjectRepository(AudioObject) private readonly repository: Repository<AudioObject>,
    private readonly mediaDirectory: MediaDirectoryService,
  ) {}

  async getCachedObject(objectKey: string): Promise<AudioObject> {
    return this.cache.get(objectKey) ?? this.loadObject(objectKey);
  }

  /** Reads the row from the database, and caches it. */
  async loadObject(objectKey: string): Promise<AudioObject> {
    const storedObject = await this.repository.findOneBy({ objectKey }).catch(throwDatabaseError);
    if (!storedObject) throw new NotFoundException(`Unknown objectKey ${objectKey}`);
    this.cache.set(objectKey, storedObject);
    return storedObject;
  }

  storeObject(declaredObject: AudioObject, content: AsyncIterable<Buffer>): Promise<StoreResult> {
    const { objectKey, sha256 } = declaredObject;
    return this.mediaDirectory.withTemporaryFile(async (temporaryPath) => {
      const actualSha256 = await this.mediaDirectory.writeTemporaryFile(temporaryPath, content);
      if (actualSha256 !== sha256) {
        throw new BadRequestException(`The body has sha256 ${actualSha256}, expected ${sha256}`);
      }
      const result = await this.commitObject(declaredObject, temporaryPath).catch(
        throwDatabaseError,
      );
      this.cache.delete(objectKey);
      if (result.storedObject.sha256 !== sha256) {
        throw new ConflictException(
          `objectKey ${objectKey} already exists with sha256 ${result.storedObject.sha256}`,
        );
      }
      return result;
    });
  }

  /**
   * Inserts the row and publishes the file, unless the key has other content. The primary key
   * serializes concurrent uploads across instances, and the row is visible only after the rename.
   */
  private commitObject(declaredObject: AudioObject, temporaryPath: string): Promise<StoreResult> {
    const { objectKey, sha256 } = declaredObject;
    return this.repository.manager.transaction(async (manager) => {
      const insertResult = await manager
        .createQueryBuilder()
        .insert()
        .into(AudioObject)
        .values(declaredObject)
        .orIgnore()
        .returning(['objectKey'])
        .execute();
      const storedObject = await manager.findOneByOrFail(AudioObject, { objectKey });
      // A repeated upload is renamed too, which restores a missing or damaged file.
      if (storedObject.sha256 === sha256) {
        await this.mediaDirectory.publishFile(temporaryPath, objectKey);
      }
      return { storedObject, isCreated: insertResult.raw.length > 0 };
    });
  }
}

function throwDatabaseError(cause: unknown): never {
  if (cause instanceof HttpException) throw cause;
  throw new ServiceUnavailableException('The database is unavailable', { cause });
}
