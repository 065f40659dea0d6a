import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { Refusal } from '@/lib/refusal';

const zipTypes = Platform.select({
  web: ['.zip', 'application/zip'],
  // Android's file providers report a zip under any of these types.
  android: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
  default: ['application/zip'],
});

/** Opens the system's file picker. Resolves to undefined if it is cancelled. */
export async function pickPackageFile(): Promise<DocumentPickerAsset | undefined> {
  const options = { type: zipTypes, copyToCacheDirectory: true, base64: false };
  const { assets } = await getDocumentAsync(options).catch((cause: unknown) => {
    const message = 'The zip could not be opened. Check that it is on this device, and try again.';
    throw new Refusal(message, { cause });
  });
  return assets?.[0];
}
