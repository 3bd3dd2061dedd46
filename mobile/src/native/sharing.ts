import type { FileResponse } from '@fuel-card/server/http/endpoint';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The file outlives the share sheet, because the receiving app may read it later. */
export async function shareFile({ fileName, contentType, base64 }: FileResponse): Promise<void> {
  const file = new File(getSharedDirectory(), Paths.basename(fileName));
  file.create({ intermediates: true, overwrite: true });
  await file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0] });
}

export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
