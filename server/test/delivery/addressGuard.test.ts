import { expect, test } from 'vitest';
import { isPublicAddress, resolveAllowedAddress } from '../../src/delivery/addressGuard';

test.each([
  '127.0.0.1',
  '127.255.0.9',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '172.31.255.255',
  '192.168.1.1',
  '169.254.10.20',
  '100.64.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  'fe80::1',
  'fd00::1',
  '::ffff:10.0.0.1',
  '::7f00:1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
  'not an address',
])('classifies %s as not public', address => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(['11.0.0.1', '172.32.0.1', '2a00::1'])('classifies %s as public', address => {
  expect(isPublicAddress(address)).toBe(true);
});

test('refuses a host name that resolves to loopback', async () => {
  await expect(resolveAllowedAddress('localhost', [])).rejects.toMatchObject({
    code: 'addressNotAllowed',
  });
});

test('resolves a host that the operator lists, ignoring case', async () => {
  expect(await resolveAllowedAddress('localhost', ['LocalHost'])).toBe('127.0.0.1');
});
