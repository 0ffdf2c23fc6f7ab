/** Random IDs and AES-GCM. Keys and ciphertexts are base64 strings. */
export interface Cryptography {
  createUuid(): string;
  generateKey(): Promise<string>;
  encryptText(plaintext: string, key: string): Promise<string>;
  /** Rejects when `key` is wrong or `ciphertext` was modified. */
  decryptText(ciphertext: string, key: string): Promise<string>;
}
