import { BlockList, isIP } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

function getFamily(address: string): 'ipv4' | 'ipv6' {
  return isIP(address) === 6 ? 'ipv6' : 'ipv4';
}

/** Returns a function that finds the nearest address of a request that is not a trusted proxy. */
export function createAddressResolver(trustedProxies: string[]): (context: Context) => string {
  const proxies = new BlockList();
  for (const range of trustedProxies) {
    const [address = '', prefixLength] = range.split('/');
    if (prefixLength) proxies.addSubnet(address, Number(prefixLength), getFamily(address));
    else proxies.addAddress(address, getFamily(address));
  }
  return (context) => {
    const peerAddress = getConnInfo(context).remote.address ?? '';
    const forwardedFor = context.req.header('x-forwarded-for');
    if (!forwardedFor) return peerAddress;
    const hops = [...forwardedFor.split(',').map((hop) => hop.trim()), peerAddress];
    const clientAddress = hops.findLast((hop) => !proxies.check(hop, getFamily(hop)));
    return clientAddress && isIP(clientAddress) ? clientAddress : peerAddress;
  };
}
