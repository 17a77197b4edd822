export type ServerAddress = { url: string; problem?: never } | { url?: never; problem: string };

const PRIVATE_HOSTS = [
  /^localhost$|\.local$/,
  /^(127|10)(\.\d+){3}$/,
  /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1\]|f[cd][\da-f]{2}:)/,
];

function parsed(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/** A URL takes commas in a name, 192.168.1 for 192.168.0.1, and 020 for 16. */
function isMistyped(hostname: string, text: string): boolean {
  if (/[,;]|\.\./.test(hostname)) return true;
  return /^[\d.]+$/.test(hostname) && !text.split(/[/:@?#]/).includes(hostname);
}

/**
 * An address as people type it: any case, stray spaces, with or without the scheme or an
 * endpoint's path. Empty text gives an empty `url`.
 */
export function readServerAddress(typed: string): ServerAddress {
  const text = typed
    .trim()
    .replace(/\s*([:./])\s*/g, '$1')
    .replace(/^(https?)(?::\/*|\/+)/i, '$1://');
  if (!text) return { url: '' };
  const scheme = /^([a-z][a-z\d+-]*):\/\//i.exec(text)?.[1].toLowerCase();
  if (scheme && scheme !== 'http' && scheme !== 'https') {
    return { problem: 'The address must start with https:// or http://.' };
  }
  const url = /\s/.test(text) ? null : parsed(scheme ? text : `http://${text}`);
  if (!url || isMistyped(url.hostname, text)) {
    return { problem: 'Enter an address such as 192.168.1.20:8002 or maps.example.org.' };
  }
  if (url.username || url.password || url.search || url.hash) {
    return { problem: 'Leave out the user name, password and anything from “?” or “#” on.' };
  }
  const isPrivate = PRIVATE_HOSTS.some((pattern) => pattern.test(url.hostname));
  if (!isPrivate && !scheme) return readServerAddress(`https://${text}`);
  if (!isPrivate && scheme === 'http') {
    return { problem: 'Use https:// for a server outside your own network.' };
  }
  const path = url.pathname.replace(/(\/route|\/api)?\/*$/i, '');
  return { url: `${url.protocol}//${url.host}${path}` };
}
