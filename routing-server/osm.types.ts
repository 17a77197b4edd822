export type Tags = Record<string, string | undefined>;

export type OsmNode = { type: 'node'; id: number; lat: number; lon: number; tags?: Tags };
export type OsmWay = { type: 'way'; id: number; refs: number[]; tags?: Tags };
export type OsmRelation = {
  type: 'relation';
  id: number;
  members: { type: OsmObject['type']; ref: number; role: string }[];
  tags?: Tags;
};

/** A map lists its nodes, then its ways, then its relations. */
export type OsmObject = OsmNode | OsmWay | OsmRelation;
