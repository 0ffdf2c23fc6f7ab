import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from '../cryptography';

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

export const nativeCryptography: Cryptography = {
  createUuid: () => randomUUID(),

  hashText: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),

  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encryptText(plaintext, key) {
    const encryptionKey = await AESEncryptionKey.import(key, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), encryptionKey);
    return sealedData.combined('base64');
  },

  async decryptText(ciphertext, key) {
    const encryptionKey = await AESEncryptionKey.import(key, 'base64');
    // fromCombined is typed to take base64, but its Android implementation takes only bytes.
    const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
    const bytes = await aesDecryptAsync(sealedData, encryptionKey);
    // Android returns the cipher's whole output buffer, which can be longer than the plaintext.
    const plaintextByteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(bytes.subarray(0, plaintextByteCount));
  },
};
