/** As typed. An empty `searchUrl` means the routing server answers searches too. */
export type Servers = { routingUrl: string; searchUrl: string };

/** The driver's addresses, with the builder's routing server where the driver named none. */
export function serversOf({ routingUrl, searchUrl }: Servers): Servers {
  return { routingUrl: routingUrl || (process.env.EXPO_PUBLIC_ROUTING_URL ?? ''), searchUrl };
}
