import { normalizeDigits, normalizeLine } from './text';

const NAMED_ADDRESS_PATTERN = /^[^<>]*<([^<>]*)>$/;
/** Leaves out "?" and "%", which some mail apps read as URL syntax even when encoded. */
const ADDRESS_PATTERN =
  /^[\p{L}\p{N}_+&'=-]+(\.[\p{L}\p{N}_+&'=-]+)*@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;
const ADDRESS_SEPARATOR_PATTERN = /[ ,،;:/<>()]/;

/** The bare address in lower case, from a typed address, "Name <address>" or a mailto: URL. */
export function normalizeEmail(text: string): string {
  return normalizeLine(normalizeDigits(text.normalize('NFKC')))
    .toLowerCase()
    .replace(/[.,،;]$/, '')
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto:([^?]*).*/, '$1')
    .replace('%40', '@')
    .replace('%2b', '+')
    .replace('’', "'")
    .replace(/ ?([@.]) ?/g, '$1')
    .trim();
}

/** `email` is a result of normalizeEmail. */
export function isEmailAddress(email: string): boolean {
  return ADDRESS_PATTERN.test(email);
}

/** A backup may hold any text as an email: its first address is used, and the result is null when it has none. */
export function createEmailUrl(storedEmail: string): string | null {
  const address = normalizeEmail(storedEmail)
    .split(ADDRESS_SEPARATOR_PATTERN)
    .find(isEmailAddress);
  return address === undefined
    ? null
    : `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
