/** The `<meta>` in which the demo command gives the page its routing server; empty for none. */
export const ROUTING_META_NAME = 'demo-routing';
