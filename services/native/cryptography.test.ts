import { nativeCryptography } from './cryptography';

// expo-crypto's own WebCrypto implementation replaces its native module, with Android's two differences.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const { default: webModule } = jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web');
  return {
    EncryptionKey: webModule.EncryptionKey,
    SealedData: class extends webModule.SealedData {
      static fromCombined(combined: unknown) {
        if (typeof combined === 'string') throw new TypeError('combined must be a ByteArray');
        return super.fromCombined(combined);
      }
    },
    encryptAsync: (...parameters: unknown[]) => webModule.encryptAsync(...parameters),
    async decryptAsync(...parameters: unknown[]) {
      const plaintext: Uint8Array = await webModule.decryptAsync(...parameters);
      return Uint8Array.from([...plaintext, ...new Uint8Array(16)]);
    },
  };
});

const { generateKey, encryptText, decryptText } = nativeCryptography;

test('generates a 256-bit key', async () => {
  expect(Buffer.from(await generateKey(), 'base64')).toHaveLength(32);
});

test.each(['Nguyễn, SpO₂ 82 %', ''])('decrypts what it encrypted: "%s"', async (plaintext) => {
  const key = await generateKey();

  expect(await decryptText(await encryptText(plaintext, key), key)).toBe(plaintext);
});

test('uses a new nonce for each encryption', async () => {
  const key = await generateKey();

  expect(await encryptText('note', key)).not.toBe(await encryptText('note', key));
});

test('rejects another key', async () => {
  const ciphertext = await encryptText('note', await generateKey());

  await expect(decryptText(ciphertext, await generateKey())).rejects.toMatchObject({
    name: 'OperationError',
  });
});
