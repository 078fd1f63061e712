import {
  BufferTarget,
  Conversion,
  FilePathSource,
  Input,
  LogLevel,
  Logging,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { lengthProblem } from '@contract/media';
import { Refusal, invalid } from '../http/failure';
import { unsupported } from './refusals';

interface Video {
  bytes: Uint8Array;
  extension: string;
  width: number;
  height: number;
}

const damaged = () => invalid({ file: 'This video is damaged or cut off' });

// Its warnings would be plain lines among the structured logs.
Logging.level = LogLevel.Silent;

/** Copies the picture and the sound into a new file. Tags and further tracks, where a position may be, stay behind. */
async function repack(input: Input): Promise<Video> {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture)
    throw (await input.getPrimaryAudioTrack())
      ? unsupported('This file has sound but no picture')
      : damaged();
  const end = await input.computeDuration();
  const statedEnd = (await input.getDurationFromMetadata()) ?? end;
  if (end < statedEnd - 1) throw damaged();
  const problem = lengthProblem(end - Math.max(0, await input.getFirstTimestamp()));
  if (problem) throw invalid({ file: problem });

  // With its index first, a video plays before it has all arrived.
  const format =
    (await input.getFormat()) === WEBM
      ? new WebMOutputFormat()
      : new Mp4OutputFormat({ fastStart: 'in-memory' });
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.isValid || conversion.discardedTracks.length > 0) {
    throw unsupported('This video’s encoding cannot be played here. Export it as an MP4 with H.264 and AAC');
  }
  await conversion.execute();
  if (!target.buffer) throw damaged();
  return {
    bytes: new Uint8Array(target.buffer),
    extension: format.fileExtension,
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
  };
}

/** The video made fit to serve, or nothing if the file is not one. */
export async function readVideo(path: string): Promise<Video | undefined> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  try {
    return (await input.canRead()) ? await repack(input) : undefined;
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  } finally {
    input.dispose();
  }
}
