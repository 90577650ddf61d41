/**
 * A text's signature is a Bloom filter of the n-grams in its words. Signatures are stored, so a
 * change to the constants or to the hash needs a migration that empties `search_slices`.
 */
const SIGNATURE_INDEX_WIDTH = 12;
export const SIGNATURE_BIT_COUNT = 2 ** SIGNATURE_INDEX_WIDTH;
const MAX_GRAM_LENGTH = 3;
/** An n-gram sets one bit per multiplier. Each is a prime with evenly mixed bits. */
const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];
/** Each bit of a query costs one row per block, and further bits exclude hardly any message. */
const MAX_REQUIRED_BIT_COUNT = 16;

function hashGram(word: string, start: number, length: number, multiplier: number): number {
  let hash = 0;
  for (let index = start; index < start + length; index += 1) {
    hash = Math.imul(hash ^ (hash >>> 15) ^ word.charCodeAt(index), multiplier);
  }
  return hash >>> (32 - SIGNATURE_INDEX_WIDTH);
}

function appendGramBits(bits: number[], word: string, gramLength: number): void {
  for (let start = 0; start + gramLength <= word.length; start += 1) {
    for (const multiplier of HASH_MULTIPLIERS) {
      bits.push(hashGram(word, start, gramLength, multiplier));
    }
  }
}

/** Returns the bits that are set in the signature of a message's `searchText`, with duplicates. */
export function listSignatureBits(searchText: string | null): number[] {
  const bits: number[] = [];
  for (const word of searchText?.split(' ') ?? []) {
    for (let length = 1; length <= MAX_GRAM_LENGTH; length += 1) appendGramBits(bits, word, length);
  }
  return bits;
}

/** Returns bits that are set in the signature of every text that contains all of `words`. */
export function listRequiredBits(words: string[]): number[] {
  const bits: number[] = [];
  for (const word of words) appendGramBits(bits, word, Math.min(word.length, MAX_GRAM_LENGTH));
  const stride = Math.ceil(bits.length / MAX_REQUIRED_BIT_COUNT);
  return bits.filter((_bit, index) => index % stride === 0);
}
