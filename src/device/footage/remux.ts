import {
  BlobSource,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputTrack,
  MP4,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { boxesIn, findBox } from '@/device/repair/boxes';
import { createPacer } from '@/utils/pacing';

import type { VideoFormat } from './footage.types';

/** A browser's recorder puts an index of no samples first, in about a kilobyte. */
const OPENING_BYTES = 2 ** 14;

const inputOf = (file: Blob): Input => new Input({ source: new BlobSource(file), formats: [MP4] });

export async function formatOf(file: Blob): Promise<VideoFormat> {
  const input = inputOf(file);
  const video = await input.getPrimaryVideoTrack();
  if (!video) throw new Error('The file holds no video');
  return {
    longPx: Math.max(video.codedWidth, video.codedHeight),
    hasAudio: (await input.getPrimaryAudioTrack()) !== null,
  };
}

/** Rejects when the file does not even open like an MP4. */
export async function isFragmented(file: Blob): Promise<boolean> {
  const opening = new Uint8Array(await file.slice(0, OPENING_BYTES).arrayBuffer());
  if (boxesIn(opening).length < 2) throw new Error('The file holds no video');
  return findBox(opening, 'moov', 'mvex') !== undefined;
}

/** One track on its way: its next packet, and how many have gone. */
type Lane = {
  sink: EncodedPacketSink;
  next: EncodedPacket | null;
  count: number;
  add(packet: EncodedPacket): Promise<void>;
};

async function laneOf(track: InputTrack, add: Lane['add']): Promise<Lane> {
  const sink = new EncodedPacketSink(track);
  return { sink, next: await sink.getFirstPacket(), count: 0, add };
}

async function openLanes(input: Input, output: Output): Promise<Lane[]> {
  const [video, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  const videoConfig = await video?.getDecoderConfig();
  if (!video?.codec || !videoConfig) throw new Error('The file holds no video');
  const pictures = new EncodedVideoPacketSource(video.codec);
  output.addVideoTrack(pictures, { rotation: video.rotation });
  const lanes = [await laneOf(video, (each) => pictures.add(each, { decoderConfig: videoConfig }))];

  const decoderConfig = await sound?.getDecoderConfig();
  if (sound?.codec && decoderConfig) {
    const frames = new EncodedAudioPacketSource(sound.codec);
    output.addAudioTrack(frames);
    lanes.push(await laneOf(sound, (each) => frames.add(each, { decoderConfig })));
  }
  return lanes;
}

const timeOf = (lane: Lane): number => lane.next?.timestamp ?? Infinity;

/** Copies every whole packet of a fragmented recording into an ordinary MP4, counts them there, and gives its length. */
export async function remux(
  file: Blob,
  out: { stream: WritableStream<StreamTargetChunk>; read(): Promise<Blob> },
): Promise<number> {
  const target = new StreamTarget(out.stream, { chunked: true, chunkSize: 2 ** 20 });
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const pacer = createPacer();
  let lanes: Lane[];
  try {
    lanes = await openLanes(inputOf(file), output);
    if (!lanes[0].next) throw new Error('The file holds no whole frame of video');
    await output.start();
    for (;;) {
      const lane = lanes.reduce((a, b) => (timeOf(b) < timeOf(a) ? b : a));
      if (!lane.next) break;
      await lane.add(lane.next);
      lane.count++;
      lane.next = await lane.sink.getNextPacket(lane.next);
      if (pacer.due()) await pacer.rest();
    }
    await output.finalize();
  } catch (error) {
    await Promise.allSettled([output.cancel(), out.stream.abort()]);
    throw error;
  }

  const written = await inputOf(await out.read()).getPrimaryVideoTrack();
  if (!written || (await written.computePacketStats()).packetCount !== lanes[0].count)
    throw new Error('The repaired file does not hold all that was found');
  return written.computeDuration();
}
