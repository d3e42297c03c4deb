import { hash } from 'node:crypto';

export interface AddressSet {
  has(email: string): boolean;
  /** Returns false when `email` was already in the set. */
  add(email: string): boolean;
}

/**
 * An open-addressing table of 64-bit hashes, for at most `maxSize` addresses. A million take
 * 16 MB outside the heap, whereas a `Set` of strings would grow the heap by hundreds.
 */
export function createAddressSet(maxSize: number): AddressSet {
  const slots = new BigUint64Array(maxSize * 2 + 1);
  let isEmpty = true;

  function findSlot(email: string) {
    const digest = hash('sha256', email);
    const fingerprint = BigInt(`0x${digest.slice(0, 16)}`);
    let index = Number.parseInt(digest.slice(16, 24), 16) % slots.length;
    while (slots[index] !== 0n && slots[index] !== fingerprint) {
      index = (index + 1) % slots.length;
    }
    return { index, fingerprint, isOccupied: slots[index] !== 0n };
  }

  return {
    has: email => !isEmpty && findSlot(email).isOccupied,
    add(email) {
      const { index, fingerprint, isOccupied } = findSlot(email);
      slots[index] = fingerprint;
      isEmpty = false;
      return !isOccupied;
    },
  };
}
