/** Random IDs, SHA-256 and AES-GCM. Keys, digests and ciphertexts are base64 strings. */
export interface Cryptography {
  createUuid(): string;
  hashText(text: string): Promise<string>;
  generateKey(): Promise<string>;
  encryptText(plaintext: string, key: string): Promise<string>;
  /** Rejects when `key` is wrong or `ciphertext` was modified. */
  decryptText(ciphertext: string, key: string): Promise<string>;
}
