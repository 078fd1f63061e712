import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './appendFile';

/** Any type is offered, since phones label calendars and sheets in many ways, and the server judges by content. */
export async function pickDocument(): Promise<LocalFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  return (
    asset && { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? 'application/octet-stream' }
  );
}
