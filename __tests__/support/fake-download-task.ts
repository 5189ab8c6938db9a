/**
 * Replaces the native download task of expo-file-system with one that follows its Kotlin or Swift
 * source, by `Platform.OS`, over real HTTP. The library's JavaScript and its in-memory files run
 * unchanged. Import this module before expo-file-system is loaded.
 */

import { type ClientRequest, get, type IncomingMessage } from 'node:http';
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { DownloadProgress, File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The bytes of paused iOS tasks, keyed by their resume data. The system can purge them. */
export const systemDownloads = new Map<string, Buffer>();
export const nativeTasks: FakeDownloadTask[] = [];

export class FakeDownloadTask {
  isSettled = false;
  isReleased = false;
  content = Buffer.alloc(0);
  private isPausing = false;
  private request: ClientRequest | undefined;
  private listeners = new Set<(progress: DownloadProgress) => void>();

  constructor() {
    nativeTasks.push(this);
  }

  addListener(_eventName: string, listener: (progress: DownloadProgress) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  start(url: string, file: File, _options?: object) {
    return this.download(url, file, Buffer.alloc(0));
  }

  resume(url: string, file: File, resumeData: string) {
    if (Platform.OS === 'ios') return this.download(url, file, systemDownloads.get(resumeData));
    // Android sets the length of the file to the offset, and pads it with zeros.
    return this.download(url, file, Buffer.concat([file.bytesSync()], Number(resumeData)));
  }

  pause() {
    const wasPausing = this.isPausing;
    this.isPausing = true;
    this.request?.destroy();
    if (Platform.OS === 'android') return { resumeData: String(this.content.length) };
    // iOS produces resume data only once, for the call that cancels the task.
    if (wasPausing || this.content.length === 0) return Promise.resolve({ resumeData: null });
    const resumeData = `resume-data-${nativeTasks.indexOf(this)}`;
    systemDownloads.set(resumeData, this.content);
    return Promise.resolve({ resumeData });
  }

  release() {
    this.isReleased = true;
  }

  emitProgress() {
    const progress = { bytesWritten: this.content.length, totalBytes: -1 };
    for (const listener of this.listeners) listener(progress);
  }

  private async download(url: string, file: File, initialContent: Buffer | undefined) {
    // Both platforms start on another thread, and reset `isPausing` when they do.
    await flushPromises();
    this.isPausing = false;
    try {
      if (initialContent === undefined) throw new Error('No such file or directory');
      this.content = Buffer.from(initialContent);
      await this.receiveBody(await this.sendRequest(url), file);
      return file.uri;
    } catch (error) {
      if (this.isPausing) return null;
      throw new Error(`Unable to download a file: ${error}`);
    } finally {
      this.isSettled = true;
    }
  }

  private sendRequest(url: string) {
    const headers = this.content.length > 0 ? { Range: `bytes=${this.content.length}-` } : {};
    return new Promise<IncomingMessage>((resolve, reject) => {
      this.request = get(url, { headers, agent: false }, resolve).on('error', reject);
    });
  }

  private async receiveBody(response: IncomingMessage, file: File) {
    const { statusCode = 0 } = response;
    if (statusCode > 299) throw new Error(`HTTP ${statusCode}`);
    response.on('data', (chunk: Buffer) => {
      if (this.isPausing) return;
      this.content = Buffer.concat([this.content, chunk]);
      if (Platform.OS === 'android') this.writeContent(file);
      this.emitProgress();
    });
    await new Promise((resolve, reject) => response.on('close', resolve).on('error', reject));
    if (this.isPausing) throw new Error('Canceled');
    this.writeContent(file);
  }

  private writeContent(file: File) {
    file.create({ intermediates: true, overwrite: true });
    file.write(this.content);
  }
}

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name: string) => {
  const overrides = name === 'FileSystem' ? { FileSystemDownloadTask: FakeDownloadTask } : {};
  return Object.assign(requireNativeModule(name), overrides);
};

beforeEach(() => {
  nativeTasks.length = 0;
  systemDownloads.clear();
});
