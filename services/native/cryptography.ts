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
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  // Uint8Array.from takes 20 times as long, which delays a saved patient list of 2 MB.
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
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
