// The parser ships the format's generated encoders, but no types for them.
type ProtoMessage = { write(value: object, pbf: import('pbf').PbfWriter): void };

declare module 'osm-pbf-parser-node/proto/fileformat.js' {
  export const Blob: ProtoMessage;
  export const BlobHeader: ProtoMessage;
}

declare module 'osm-pbf-parser-node/proto/osmformat.js' {
  export const HeaderBlock: ProtoMessage;
  export const PrimitiveBlock: ProtoMessage;
}
