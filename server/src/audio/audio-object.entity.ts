import { ApiProperty } from '@nestjs/swagger';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The metadata of one stored file. A row is never updated. */
@Entity('audio_object')
export class AudioObject {
  @PrimaryColumn('text')
  @ApiProperty()
  objectKey: string;

  @Column('char', { length: 64 })
  @ApiProperty({ description: 'In lower-case hexadecimal.' })
  sha256: string;

  @Column('integer')
  @ApiProperty({ type: 'integer' })
  bytes: number;

  @Column('text')
  @ApiProperty({ example: 'audio/mpeg' })
  contentType: string;
}
