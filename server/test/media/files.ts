import { createCipheriv } from 'node:crypto';
import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import sharp from 'sharp';

export const POSITION = '+36.1659-086.7844/';

/** Stored on its side, as a phone does it: upright, its red half is at the top. */
export function sidewaysPhoto() {
  const plain = (width: number, background: string) => ({
    create: { width, height: 3000, channels: 3 as const, background },
  });
  return sharp(plain(4000, 'blue'))
    .composite([{ input: plain(2000, 'red'), left: 0, top: 0 }])
    .withExif({
      IFD0: { ImageDescription: POSITION },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 9/1 57/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** The hardest picture to compress. */
export function noise(width: number, height: number) {
  const pixels = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(width * height * 3),
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** A portrait clip tagged with a position. Its frames are blank, since the server copies them without decoding. */
export async function clip(seconds: number, format = new Mp4OutputFormat()) {
  const output = new Output({ format, target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(frames, { rotation: 90 });
  output.setMetadataTags({ raw: { '©xyz': POSITION } });
  await output.start();
  for (let frame = 0; frame < seconds * 5; frame++) {
    const decoderConfig = { codec: 'vp8', codedWidth: 640, codedHeight: 360 };
    await frames.add(new EncodedPacket(new Uint8Array(400), 'key', frame / 5, 1 / 5), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
