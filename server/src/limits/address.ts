import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

export interface Caller {
  /** For the city lookup only: it is never stored or logged. */
  address: string;
  /** What most limits count by: an IPv4 address, or the /64 that one IPv6 device commands. */
  network: string;
  /** For limits that one person must not get round: an IPv4 address, or a subscriber's /48. */
  site: string;
}

export type CallerReader = (request: IncomingMessage) => Caller;

/** Some proxies append the port to each address that they pass on. */
const withoutPort = (hop = ''): string => hop.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

export function callerReader(trustedProxies: string[]): CallerReader {
  const isProxy = proxyAddr.compile(trustedProxies);
  const isTrusted = (hop: string, index: number): boolean => isProxy(withoutPort(hop), index);
  return (request) => {
    const address = withoutPort(proxyAddr(request, isTrusted));
    const parsed = address.includes(':') && ipaddr.IPv6.isValid(address) && ipaddr.process(address);
    const plain = parsed ? parsed.toString() : address;
    const prefix = (groups: number): string =>
      parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, groups).join(':') : plain;
    return { address: plain, network: prefix(4), site: prefix(3) };
  };
}
