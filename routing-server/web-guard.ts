import { isIP } from 'node:net';

export type Caller = { host?: string; origin?: string };

const LOOPBACK = /^(localhost|.+\.localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;

function hostnameOf(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname : '';
}

/** Takes a name as people type it: `Maps.Example.org`, or a whole address. */
export function parseAllowedName(text: string): string {
  const typed = text.trim();
  const name = hostnameOf(typed.includes('://') ? typed : `http://${typed}`);
  if (!name) throw new Error(`"${text}" is not a host name.`);
  return name;
}

/**
 * Why a request is refused, or null. Any page open in a browser can send requests here, to keep the
 * engine busy or to learn the owner's region. Such a page gives itself away by its Origin or, when
 * it has pointed its own name at this computer, by the Host.
 */
export function refusalOf({ host, origin }: Caller, allowedNames: string[]): string | null {
  const server = hostnameOf(`http://${host}`);
  const isKnown = (name: string): boolean => LOOPBACK.test(name) || allowedNames.includes(name);
  const isLocalName = isIP(server.replace(/^\[|\]$/g, '')) > 0 || /^[^.]+(\.local)?$/.test(server);
  if (!isKnown(server) && !isLocalName) {
    return `This server does not answer to "${server}". Start it with --allow ${server}`;
  }
  const page = origin === undefined ? server : hostnameOf(origin);
  if (page !== server && !isKnown(page)) {
    return `Pages from ${origin} may not use this server. Name their host with --allow.`;
  }
  return null;
}
