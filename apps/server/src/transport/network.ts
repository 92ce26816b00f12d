import ipaddr from 'ipaddr.js';

export const LOOPBACK = 'loopback';

/** One subscriber can be given this many of an IPv6 address's 16-bit groups, a /48, and choose the rest at will. */
const PREFIX_GROUPS = 3;

/** What limits count a caller by: an IPv4 address, or an IPv6 prefix. Whatever is not an address shares one count. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.range() === 'loopback') return LOOPBACK;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, PREFIX_GROUPS).join(':') : address.toString();
}
