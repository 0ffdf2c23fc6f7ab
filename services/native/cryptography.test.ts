import { nativeCryptography } from './cryptography';

// expo-crypto's own WebCrypto implementation replaces its native module, with Android's two differences:
// fromCombined refuses a string, and decryptAsync can return trailing zeros.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const { default: webModule } = jest.requireActual<typeof import('expo-crypto/build/aes/ExpoCryptoAES')>(
    'expo-crypto/build/aes/ExpoCryptoAES.web',
  );
  const fromCombined = webModule.SealedData.fromCombined.bind(webModule.SealedData);
  jest.spyOn(webModule.SealedData, 'fromCombined').mockImplementation((combined) => {
    if (typeof combined === 'string') throw new TypeError('combined must be a ByteArray');
    return fromCombined(combined);
  });
  const decryptAsync = webModule.decryptAsync.bind(webModule);
  jest.spyOn(webModule, 'decryptAsync').mockImplementation(async (sealedData, key) => {
    const plaintext = Buffer.from(await decryptAsync(sealedData, key));
    return Buffer.concat([plaintext, Buffer.alloc(sealedData.tagSize)]);
  });
  return webModule;
});

jest.mock('expo-crypto/build/ExpoCrypto', () =>
  jest.requireActual<object>('expo-crypto/build/ExpoCrypto.web'),
);

const { hashText, generateKey, encryptText, decryptText } = nativeCryptography;

test('hashes with SHA-256', async () => {
  expect(await hashText('abc')).toBe('ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=');
});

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
