import * as Linking from 'expo-linking';

import { nativeDialer } from './dialer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('opens a tel: URL without the formatting characters', async () => {
  await nativeDialer.dialNumber('+1 (614) 555-0142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+16145550142');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(nativeDialer.dialNumber('911')).rejects.toThrow('Unable to open URL');
});
