import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { DeliveryError } from './DeliveryError';

/** The only IPv6 block that IANA allocates for global unicast. */
const IPV6_GLOBAL_UNICAST = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) {
    return false;
  }
  const parsedAddress = ipaddr.parse(address);
  return (
    parsedAddress.range() === 'unicast' &&
    (parsedAddress.kind() === 'ipv4' || parsedAddress.match(IPV6_GLOBAL_UNICAST))
  );
}

/**
 * Resolves `host` and returns one address. The caller connects to that address and not to `host`,
 * so that a second DNS answer cannot bypass the check.
 */
export async function resolveAllowedAddress(host: string, allowedHosts: string[]): Promise<string> {
  const hostname = host.replace(/^\[(.*)\]$/, '$1').toLowerCase();
  const isListed = (name: string): boolean =>
    allowedHosts.some(allowedHost => allowedHost.toLowerCase() === name);
  const records = await lookup(hostname, { all: true });
  const allowedRecords = records.filter(
    ({ address }) => isListed(hostname) || isListed(address) || isPublicAddress(address),
  );
  const record = allowedRecords.find(({ family }) => family === 4) ?? allowedRecords[0];
  if (!record) {
    throw new DeliveryError(
      'addressNotAllowed',
      `host ${hostname} has no public address and is not listed in DELIVERY_ALLOWED_HOSTS`,
    );
  }
  return record.address;
}
