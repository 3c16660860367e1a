import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Linking, Share } from 'react-native';
import type { FileService } from '../../services';

async function chooseFile(): Promise<DocumentPickerResponse | undefined> {
  try {
    const [file] = await pick();
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
}

export const PHONE_FILES: FileService = {
  async pickFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return undefined;
    if (file.size !== null && file.size > maxBytes) return 'too_large';
    // React Native's `fetch` reads `file:` and `content:` addresses.
    const response = await fetch(file.uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    // Some of Android's document providers report no size.
    return bytes.length > maxBytes ? 'too_large' : { name: file.name ?? '', bytes };
  },

  async downloadUrl(url) {
    await Linking.openURL(url);
  },

  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },
};
