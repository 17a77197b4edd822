import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';

import { messageOf } from '@/utils/errors';

import type { OsmObject } from './osm.types';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_OFFSET_BYTES = 6;

/** The parser throws inside its stream callbacks, where no caller could catch it. */
class MapParser extends OSMTransform {
  _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }

  _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch {
      done(new Error('it ends in the middle of a block'));
    }
  }
}

/** Refuses what is plainly not a map, before any long work. */
export async function checkMapFile(path: string): Promise<void> {
  const info = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`There is no file at ${path}.`) : error;
  });
  if (!info.isFile()) throw new Error(`${path} is a folder, not a .osm.pbf map.`);
  const file = await open(path);
  const { buffer } = await file
    .read(Buffer.alloc(SIGNATURE.length), 0, SIGNATURE.length, SIGNATURE_OFFSET_BYTES)
    .finally(() => file.close());
  if (buffer.toString() !== SIGNATURE) {
    throw new Error(`${path} is not an OpenStreetMap PBF map (.osm.pbf).`);
  }
}

/** The map's objects, a block at a time. `onProgress` gets the share of the file read. */
export async function* readMap(
  path: string,
  onProgress: (share: number) => void,
): AsyncGenerator<OsmObject[]> {
  const { size } = await stat(path);
  const file = createReadStream(path);
  const blocks = file.pipe(new MapParser());
  file.on('error', (error) => blocks.destroy(error));
  try {
    for await (const block of blocks) {
      onProgress(file.bytesRead / size);
      yield (block as OsmObject[]).filter((object) => 'id' in object);
    }
  } catch (error) {
    throw new Error(`${path} is damaged (${messageOf(error)}). Download it again.`);
  } finally {
    file.destroy();
  }
}

/** The day that the map's header says it is from, if it does. */
export async function mapDate(path: string): Promise<string | null> {
  const file = createReadStream(path);
  const [[header]] = await once(file.pipe(new MapParser()), 'data').finally(() => file.destroy());
  const epochSec: number = header.osmosis_replication_timestamp;
  return epochSec ? new Date(epochSec * 1000).toISOString().slice(0, 10) : null;
}
