import { deflateSync } from 'node:zlib';
import { Blob, BlobHeader } from 'osm-pbf-parser-node/proto/fileformat.js';
import { HeaderBlock, PrimitiveBlock } from 'osm-pbf-parser-node/proto/osmformat.js';
import { PbfWriter } from 'pbf';

import type { OsmObject } from './osm.types';

const UNITS_PER_DEG = 1e7;
const BLOCK_OBJECTS = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encode(message: ProtoMessage, value: object): Uint8Array {
  const pbf = new PbfWriter();
  message.write(value, pbf);
  return pbf.finish();
}

function frame(type: string, block: Uint8Array): Buffer {
  const blob = encode(Blob, { raw_size: block.length, zlib_data: deflateSync(block) });
  const header = encode(BlobHeader, { type, datasize: blob.length });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeBlock(objects: OsmObject[]): Buffer {
  const strings = new Map([['', 0]]);
  const stringId = (text: string): number =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const tagIds = ({ tags = {} }: OsmObject): number[][] =>
    Object.entries(tags).flatMap(([key, value]) =>
      value === undefined ? [] : [[stringId(key), stringId(value)]],
    );
  const tagged = (object: OsmObject): object => ({
    id: object.id,
    keys: tagIds(object).map(([key]) => key),
    vals: tagIds(object).map(([, value]) => value),
  });

  const nodes = objects.filter((object) => object.type === 'node');
  const dense = {
    id: deltas(nodes.map((node) => node.id)),
    lat: deltas(nodes.map((node) => Math.round(node.lat * UNITS_PER_DEG))),
    lon: deltas(nodes.map((node) => Math.round(node.lon * UNITS_PER_DEG))),
    keys_vals: nodes.flatMap((node) => [...tagIds(node).flat(), 0]),
  };
  const ways = objects
    .filter((object) => object.type === 'way')
    .map((way) => ({ ...tagged(way), refs: deltas(way.refs) }));
  const relations = objects
    .filter((object) => object.type === 'relation')
    .map((relation) => ({
      ...tagged(relation),
      roles_sid: relation.members.map((member) => stringId(member.role)),
      memids: deltas(relation.members.map((member) => member.ref)),
      types: relation.members.map((member) => MEMBER_TYPES.indexOf(member.type)),
    }));

  const data = encode(PrimitiveBlock, {
    stringtable: { s: [...strings.keys()].map((text) => Buffer.from(text)) },
    primitivegroup: [{ dense }, { ways }, { relations }],
  });
  return frame('OSMData', data);
}

/** A map that fits in memory, as the bytes of a .osm.pbf file. */
export function encodeMap(objects: OsmObject[]): Buffer {
  const rank = ({ type }: OsmObject): number => MEMBER_TYPES.indexOf(type);
  const sorted = [...objects].sort((a, b) => rank(a) - rank(b) || a.id - b.id);
  const header = encode(HeaderBlock, { required_features: ['OsmSchema-V0.6', 'DenseNodes'] });
  const frames = [frame('OSMHeader', header)];
  for (let from = 0; from < sorted.length; from += BLOCK_OBJECTS) {
    frames.push(encodeBlock(sorted.slice(from, from + BLOCK_OBJECTS)));
  }
  return Buffer.concat(frames);
}
