/** The native modules of expo-sharing and expo-document-picker, after their Android source. */

import { File, Paths } from 'expo-file-system';

const DOCUMENT_URI = 'content://documents/1';

let resolveShare: (() => void) | null = null;
let pendingPick = null;

/** SharingModule.kt. It resolves when the sheet closes, whether or not a target was chosen. */
export const fakeShareSheet = {
  shareAsync: jest.fn(async (url: string, _options: unknown) => {
    if (resolveShare) throw new Error('Another share request is being processed now.');
    if (!url.startsWith('file:')) throw new Error('Only local file URLs are supported');
    if (!new File(url).exists) throw new Error('Not allowed to read file under given URL.');
    await new Promise<void>((resolve) => {
      resolveShare = resolve;
    });
  }),

  closeSheet() {
    resolveShare?.();
    resolveShare = null;
  },
};

/** DocumentPickerModule.kt, with a provider that reports no size. */
export const fakeDocumentPicker = {
  async getDocumentAsync(options: { type: string[]; copyToCacheDirectory: boolean }) {
    if (pendingPick) throw new Error('Different document picking in progress.');
    return new Promise((resolve, reject) => {
      pendingPick = { options, resolve, reject };
    });
  },

  /** A null `text` is a document that its provider cannot open, such as a cloud file offline. */
  selectDocument({
    text,
    mimeType = 'application/json',
  }: {
    text: string | null;
    mimeType?: string;
  }) {
    const { options, resolve, reject } = pendingPick;
    const matchingTypes = [mimeType, mimeType.replace(/\/.+/, '/*'), '*/*'];
    if (!matchingTypes.some((type) => options.type.includes(type))) {
      throw new Error(`mimeType ${mimeType} is not selectable with type ${options.type}`);
    }
    pendingPick = null;
    if (text === null) return reject(new Error(`Inputstream for ${DOCUMENT_URI} was null.`));
    const uri = options.copyToCacheDirectory ? copyToCache(text) : DOCUMENT_URI;
    resolve({ canceled: false, assets: [{ uri, name: 'BACKUP.JSON', mimeType, size: null }] });
  },

  cancelPicker() {
    pendingPick?.resolve({ canceled: true, assets: null });
    pendingPick = null;
  },
};

function copyToCache(text: string) {
  const file = new File(Paths.cache, 'DocumentPicker/copy.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}
