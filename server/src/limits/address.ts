import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

export interface Caller {
  /** For the city lookup only: it is never stored or logged. */
  address: string;
  /** What limits count by: an IPv4 address, or the /64 that one IPv6 user commands. */
  network: string;
}

export type CallerReader = (request: IncomingMessage) => Caller;

export function callerReader(trustedProxies: string[]): CallerReader {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return (request) => {
    // Some proxies append the port, which would make each connection a new network.
    const address = (proxyAddr(request, isTrusted) ?? '').replace(
      /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/,
      '$1$2',
    );
    if (!address.includes(':') || !ipaddr.IPv6.isValid(address)) {
      return { address, network: address };
    }
    const parsed = ipaddr.process(address);
    const plain = parsed.toString();
    const network = parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : plain;
    return { address: plain, network };
  };
}
