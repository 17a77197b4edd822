/** The `<meta>` in which the demo command gives the page its routing server; empty for none. */
export const ROUTING_META_NAME = 'demo-routing';

/** Lies beside the page whenever there is a routing server, as one engine builds both. */
export const TOWN_REGION_FILE = 'larkmoor.zip';
