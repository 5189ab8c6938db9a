import type { BackupFiles } from '@/lib/backup/backup-files';
import type { Billing } from '@/lib/billing/billing';
import type { AudioFiles } from '@/lib/downloads/audio-files';
import type { Connection } from '@/lib/network/connection';
import type { AudioPlayer } from '@/lib/playback/audio-player';
import type { ReadonlyStore } from '@/lib/store/store';
import { createDeviceAudioPlayer } from './audio/device-audio-player';
import { createDeviceAudioFiles } from './files/device-audio-files';
import { createDeviceBackupFiles } from './files/device-backup-files';
import { createConnectionStore } from './network/connection-store';
import { deviceSharing, type Sharing } from './sharing/sharing';
import type { KeyValueStorage } from './storage/key-value-storage';
import { deviceSecureStorage } from './storage/secure-storage';

/** Everything that differs between release, development and tests. An entry point supplies it. */
export interface Services {
  billing: Billing;
  /** The base address of the media store. */
  mediaUrl: string;
  sharing: Sharing;
  connection: ReadonlyStore<Connection>;
  audioPlayer: AudioPlayer;
  audioFiles: AudioFiles;
  backupFiles: BackupFiles;
  /** Outside the system backup. */
  secureStorage: KeyValueStorage;
}

export function createDeviceServices(billing: Billing, mediaUrl: string): Services {
  return {
    billing,
    mediaUrl,
    sharing: deviceSharing,
    connection: createConnectionStore(),
    audioPlayer: createDeviceAudioPlayer(),
    audioFiles: createDeviceAudioFiles(),
    backupFiles: createDeviceBackupFiles(),
    secureStorage: deviceSecureStorage,
  };
}
