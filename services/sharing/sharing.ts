import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export interface Sharing {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareText(text: string): Promise<unknown>;
  copyText(text: string): Promise<unknown>;
}

export const deviceSharing: Sharing = {
  shareText: (text) => Share.share({ message: text }),
  copyText: (text) => setStringAsync(text),
};
