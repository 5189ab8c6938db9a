import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readAudioFixture(fileName: string): Buffer {
  return readFileSync(path.join('__tests__/scripts/audio/fixtures', fileName));
}

/** `entries` is a space-separated list of VerseOrder@AudioMiliseconds. */
export function formatPoemAudio(entries: string, fields: Record<string, number | string>): string {
  const elements = Object.entries(fields).map(([name, value]) => `<${name}>${value}</${name}>`);
  const syncInfos = entries.replace(
    /(\S*)@(\S*)/g,
    '<SyncInfo><VerseOrder>$1</VerseOrder><AudioMiliseconds>$2</AudioMiliseconds></SyncInfo>\n',
  );
  return `<PoemAudio>${elements.join('\n')}<SyncArray>${syncInfos}</SyncArray></PoemAudio>`;
}

export function formatCueFile(...poemAudios: string[]): string {
  return `<DesktopGanjoorPoemAudioList>${poemAudios.join('\n')}</DesktopGanjoorPoemAudioList>`;
}
