import { concatBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/services/account';

const NONCE_BYTES = 12;

const getRandomBytes = (byteCount: number): Uint8Array<ArrayBuffer> =>
  crypto.getRandomValues(new Uint8Array(byteCount));

/** Real AES-GCM from Web Crypto, in the layout of expo-crypto. */
export const webCipher: Cipher = {
  getRandomBytes,
  async importKey(keyBytes) {
    const usages = ['encrypt', 'decrypt'] as const;
    const key = await crypto.subtle.importKey('raw', keyBytes.slice(), 'AES-GCM', false, usages);
    return {
      async encrypt(plaintext, additionalData) {
        const iv = getRandomBytes(NONCE_BYTES);
        const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
        const ciphertext = await crypto.subtle.encrypt(algorithm, key, plaintext.slice());
        return concatBytes(iv, new Uint8Array(ciphertext));
      },
      async decrypt(sealed, additionalData) {
        const iv = sealed.slice(0, NONCE_BYTES);
        const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
        return new Uint8Array(
          await crypto.subtle.decrypt(algorithm, key, sealed.slice(NONCE_BYTES)),
        );
      },
    };
  },
};
