export type Reach = 'localhost' | 'lan' | 'public';

const LOCALHOST = /^(?:(?:.+\.)?localhost|127(?:\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const PRIVATE_IPV4 =
  /^(?:10\.\d+|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01])|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
// Reserved for examples and benchmarks, never routed, and used by some virtual networks.
const RESERVED_IPV4 = /^(?:192\.0\.2|198\.51\.100|203\.0\.113|198\.1[89]\.\d+)\.\d+$/;
const PRIVATE_IPV6 = /^\[(?:f[cd][\da-f]{2}|fe[89ab][\da-f]):/;
// A single label, or an ending that public DNS never serves.
const PRIVATE_NAME = /^[^.:]+$|\.(?:local|lan|home|internal|test|home\.arpa)$/;

/** Who can open a URL. A label printed for anything but a public one is useless to a stranger. */
export function reachOf(url: string): Reach {
  const host = new URL(url).hostname.toLowerCase();
  if (LOCALHOST.test(host)) return 'localhost';
  const onLan = [PRIVATE_IPV4, RESERVED_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((pattern) =>
    pattern.test(host),
  );
  return onLan ? 'lan' : 'public';
}
