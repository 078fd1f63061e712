import { lengthProblem, type Media, sizeProblem } from '@contract/media';
import { type ImagePickerAsset, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { hasFailureCode, RequestFailure } from '@/api/failures';
import type { LocalFile } from './appendFile';
import { isAssetGone, readAsset } from './readAsset';

/** The server judges media by its bytes, so a name and a type need say nothing. */
export const fileOf = (uri: string): LocalFile => ({
  uri,
  name: 'upload',
  mimeType: 'application/octet-stream',
});

/** The refusal that the server would give, without the wait for an upload. */
const unfit = (message: string) => new RequestFailure(422, 'unfit_file', message);

function unreadable(): never {
  throw unfit('That file could not be opened. Choose another.');
}

/** A phone reports a missing file as a network failure, which no retry would mend. */
export const uploadFailureOf = (uri: string, error: unknown): unknown =>
  hasFailureCode(error, 'unreachable') && isAssetGone(uri)
    ? unfit('That file is no longer on this phone. Choose it again.')
    : error;

async function prepare(asset: ImagePickerAsset, kind: Media['kind']): Promise<LocalFile> {
  if ((asset.type === 'video') !== (kind === 'video'))
    throw unfit(`Choose ${kind === 'video' ? 'a video' : 'an image'}`);
  const { uri, bytes = 0, seconds = 0 } = await readAsset(asset).catch(unreadable);
  const problem = sizeProblem(kind, bytes) ?? lengthProblem(seconds);
  if (problem) throw unfit(problem);
  return fileOf(uri);
}

/** Opens the system's photo picker, which needs no permission. Gives nothing if the user backs out. */
export async function pickMedia(kind: Media['kind'], atMost = 1): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind === 'video' ? 'videos' : 'images',
    allowsMultipleSelection: atMost > 1,
    selectionLimit: atMost,
    // A minute from an iPhone's camera is over the size limit, in an encoding that many Android phones lack.
    videoExportPreset: VideoExportPreset.H264_960x540,
  }).catch(unreadable);

  const picked: LocalFile[] = [];
  for (const asset of assets?.slice(0, atMost) ?? []) picked.push(await prepare(asset, kind));
  return picked;
}
