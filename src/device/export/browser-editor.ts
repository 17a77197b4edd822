import {
  AudioSample,
  AudioSampleSink,
  AudioSampleSource,
  BlobSource,
  CanvasSource,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  getFirstEncodableAudioCodec,
  Input,
  type InputAudioTrack,
  type InputVideoTrack,
  MP4,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type VideoCodec,
  VideoSampleSink,
  WEBM,
} from 'mediabunny';

import { Overlay } from '@/constants/theme';
import { FRAMES_PER_SEC } from '@/constants/video';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import { fileHandle } from '@/device/files/opfs-handles';
import { createPacer } from '@/utils/pacing';

import { bitmapOf, overlayPainter } from './browser-painter';
import type { VideoEditor, Watch } from './export-kit.types';
import type { Encoding, Film, Footage, Shot } from './film.types';

const SOUND_BITS_PER_SEC = 128_000;
const SOUND_FORMAT = { sampleRate: 48_000, numberOfChannels: 1 };
const JPEG_QUALITY = 0.92;
const FRAMES_FOR_A_RATE = 120;

type Tracks = { file: File; video: InputVideoTrack; sound: InputAudioTrack | null };

async function tracksOf(path: string): Promise<Tracks> {
  const file = await (await fileHandle(path)).getFile();
  const input = new Input({ source: new BlobSource(file), formats: [MP4, WEBM] });
  const video = await input.getPrimaryVideoTrack();
  if (!video) throw new Error('The file holds no video');
  return { file, video, sound: await input.getPrimaryAudioTrack() };
}

export async function facts(path: string): Promise<VideoFacts> {
  const { file, video, sound } = await tracksOf(path);
  const pictureSec = await video.computeDuration();
  const orientation = {
    rotationDeg: ((360 - video.rotation) % 360) as VideoFacts['rotationDeg'],
    mirrored: await video.getFlip(),
  };
  return {
    ...orientation,
    durationSec: Math.max(pictureSec, (await sound?.computeDuration()) ?? 0),
    pictureSec,
    width: video.codedWidth,
    height: video.codedHeight,
    pixelAspect: 1,
    startSec: 0,
    framesPerSec: (await video.computePacketStats(FRAMES_FOR_A_RATE)).averagePacketRate,
    bitsPerSec: (8 * file.size) / pictureSec,
    videoCodec: video.codec ?? '',
    audioCodec: sound?.codec ?? null,
    coding: {
      picture: JSON.stringify([orientation, await video.getDecoderConfig()]),
      sound: JSON.stringify([await sound?.getDecoderConfig()]),
    },
  };
}

export async function countFrames(path: string): Promise<number> {
  return (await (await tracksOf(path)).video.computePacketStats()).packetCount;
}

export async function keyFrameSec(path: string, sec: number): Promise<number> {
  const packets = new EncodedPacketSink((await tracksOf(path)).video);
  return (await packets.getKeyPacket(sec, { verifyKeyPackets: true }))?.timestamp ?? 0;
}

/** `open` adds the tracks, and returns what writes one shot. That calls `step` as it goes. */
async function writeMp4<Part extends Shot>(
  { shots, outPath, startedAt }: Film<Part>,
  { signal, onProgress }: Watch,
  open: (
    output: Output,
    step: (atSec?: number) => Promise<void>,
  ) => Promise<(shot: Part) => Promise<void>>,
): Promise<void> {
  const stream = await (await fileHandle(outPath, true)).createWritable();
  const target = new StreamTarget(stream, { chunked: true, chunkSize: 2 ** 20 });
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  output.setMetadataTags({ date: new Date(startedAt) });
  const pacer = createPacer();
  try {
    const write = await open(output, async (atSec) => {
      signal.throwIfAborted();
      if (!pacer.due()) return;
      if (atSec !== undefined) onProgress(atSec);
      await pacer.rest();
    });
    await output.start();
    for (const shot of shots) await write(shot);
    await output.finalize();
  } catch (error) {
    await Promise.allSettled([output.cancel(), stream.abort()]);
    throw error;
  }
}

export function join(film: Film<Footage>, watch: Watch): Promise<void> {
  return writeMp4(film, watch, async (output, step) => {
    const { video, sound } = await tracksOf(film.shots[0].path);
    const [videoConfig, soundConfig] = [
      await video.getDecoderConfig(),
      await sound?.getDecoderConfig(),
    ];
    if (!video.codec || !videoConfig) throw new Error('The video is of an unknown kind');
    const pictures = new EncodedVideoPacketSource(video.codec);
    output.addVideoTrack(pictures, { rotation: video.rotation, flip: await video.getFlip() });
    const isOneSound = new Set(film.shots.map((shot) => shot.video.coding.sound)).size === 1;
    const sounds = isOneSound && sound?.codec && new EncodedAudioPacketSource(sound.codec);
    if (sounds) output.addAudioTrack(sounds);
    const encodeSound = isOneSound ? null : await addSound(output, film, SOUND_BITS_PER_SEC);

    return async (shot) => {
      const { path, atSec, fromSec, lengthSec } = shot;
      const tracks = await tracksOf(path);
      async function copy(
        track: InputVideoTrack | InputAudioTrack,
        add: (packet: EncodedPacket) => Promise<void>,
      ): Promise<void> {
        const sink = new EncodedPacketSink(track);
        for await (const packet of sink.packets(
          (await sink.getPacket(fromSec + 1e-6)) ?? undefined,
        )) {
          const sec = packet.timestamp - fromSec;
          if (sec >= lengthSec) return;
          if (sec > -1e-6) await add(packet.clone({ timestamp: atSec + Math.max(0, sec) }));
          await step(track === tracks.video ? atSec + sec : undefined);
        }
      }
      await copy(tracks.video, (packet) => pictures.add(packet, { decoderConfig: videoConfig }));
      if (sounds && soundConfig && tracks.sound) {
        await copy(tracks.sound, (packet) => sounds.add(packet, { decoderConfig: soundConfig }));
      }
      await encodeSound?.(shot);
    };
  });
}

/** Null for a film with no sound. The encoder fills what lies between two sounds with silence. */
async function addSound(
  output: Output,
  { shots }: Film,
  bitrate: number,
): Promise<((shot: Shot) => Promise<void>) | null> {
  const heard = shots.find(
    (shot): shot is Footage => 'path' in shot && shot.video.audioCodec !== null,
  );
  const { sound: first } = heard ? await tracksOf(heard.path) : { sound: null };
  if (!first) return null;
  const codec = await getFirstEncodableAudioCodec(['aac', 'opus'], { ...SOUND_FORMAT, bitrate });
  if (!codec) throw new Error('This browser encodes no sound');
  const source = new AudioSampleSource({ codec, bitrate, transform: SOUND_FORMAT });
  output.addAudioTrack(source);
  async function add(sample: AudioSample): Promise<void> {
    await source.add(sample).finally(() => sample.close());
  }

  return async (shot) => {
    const sound = 'path' in shot ? (await tracksOf(shot.path)).sound : null;
    if (!sound || !('path' in shot)) {
      const { numberOfChannels, sampleRate } = first;
      const data = new Float32Array(numberOfChannels);
      return add(
        new AudioSample({
          data,
          format: 'f32',
          numberOfChannels,
          sampleRate,
          timestamp: shot.atSec,
        }),
      );
    }
    const { atSec, fromSec, lengthSec } = shot;
    for await (const sample of new AudioSampleSink(sound).samples(fromSec, fromSec + lengthSec)) {
      sample.setTimestamp(atSec + Math.max(0, sample.timestamp - fromSec));
      await add(sample);
    }
  };
}

export function encode(film: Film, encoding: Encoding, watch: Watch): Promise<void> {
  const { encoder, frame, bitsPerSec, soundBitsPerSec, overlay } = encoding;
  return writeMp4(film, watch, async (output, step) => {
    const canvas = new OffscreenCanvas(frame.width, frame.height);
    const context = canvas.getContext('2d', { alpha: false })!;
    context.fillStyle = Overlay.black;
    const paintOverlay = overlay && (await overlayPainter(overlay));
    const pictures = new CanvasSource(canvas, {
      codec: encoder.name as VideoCodec,
      bitrate: Math.round(bitsPerSec),
    });
    output.addVideoTrack(pictures);
    const writeSound = await addSound(output, film, soundBitsPerSec ?? SOUND_BITS_PER_SEC);

    async function addFrame(atSec: number, durationSec: number, draw: () => void): Promise<void> {
      context.fillRect(0, 0, frame.width, frame.height);
      draw();
      paintOverlay?.(context, atSec);
      await pictures.add(atSec, durationSec);
      await step(atSec);
    }

    return async (shot) => {
      const { atSec, lengthSec } = shot;
      if ('card' in shot) {
        const card = await bitmapOf(shot.card);
        const draw = (): void =>
          context.drawImage(card, (frame.width - card.width) / 2, (frame.height - card.height) / 2);
        for (let count = 0; count < lengthSec * FRAMES_PER_SEC; count++) {
          await addFrame(atSec + count / FRAMES_PER_SEC, 1 / FRAMES_PER_SEC, draw);
        }
      } else {
        const samples = new VideoSampleSink((await tracksOf(shot.path)).video);
        for await (const sample of samples.samples(shot.fromSec, shot.fromSec + lengthSec)) {
          const sec = Math.max(0, sample.timestamp - shot.fromSec);
          const draw = (): void => sample.drawWithFit(context, { fit: 'contain' });
          await addFrame(atSec + sec, sample.duration, draw).finally(() => sample.close());
        }
      }
      await writeSound?.(shot);
    };
  });
}

export async function jpegAt({
  path,
  sec,
  width,
  height,
}: Parameters<VideoEditor['saveFrame']>[0]): Promise<Uint8Array> {
  const { video } = await tracksOf(path);
  const sample = await new VideoSampleSink(video).getSample(
    Math.max(sec, await video.getFirstTimestamp()),
  );
  if (!sample) throw new Error('The video has no frame there');
  const canvas = new OffscreenCanvas(width, height);
  sample.drawWithFit(canvas.getContext('2d')!, { fit: 'fill' });
  sample.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
