import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings';

const isOnTheInternet = (address: string) =>
  !ipaddr.isValid(address) || ipaddr.process(address).range() === 'unicast';

/** Only what our own proxies added to X-Forwarded-For is believed, since a client can put anything before it. */
export function proxyTrust(proxies: Settings['trustProxy']) {
  if (typeof proxies !== 'number') return proxies;
  return (
    proxies > 0 && ((address: string, hop: number) => (hop === 0 ? !isOnTheInternet(address) : hop < proxies))
  );
}

/** The caller's address, or for IPv6 its network, since one subscriber holds a whole /64. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
