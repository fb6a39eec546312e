import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { Cipher } from '../account';

export const nativeCipher: Cipher = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plaintext, additionalData) {
        const sealed = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealed.combined();
      },
      decrypt: async (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
    };
  },
};
