import { expect, test } from 'vitest';
import { loadDevelopmentConfig } from '../dev/config';
import { loadConfig } from './config';

const DATABASE_URL = 'postgres://tendline:secret-password@127.0.0.1/tendline';

test('DATABASE_URL has no default', () => {
  expect(() => loadConfig({})).toThrow('DATABASE_URL');
});

test('an invalid variable is named', () => {
  expect(() => loadDevelopmentConfig({ DATABASE_URL, PORT: 'http' })).toThrow('PORT');
});

test('an invalid value is not repeated, because it may be a secret', () => {
  const loadWithWrongScheme = () => loadConfig({ DATABASE_URL: DATABASE_URL.replace('postgres', 'mysql') });

  expect(loadWithWrongScheme).toThrow(/^(?!.*secret-password).*DATABASE_URL/s);
});

test('an empty variable takes its default', () => {
  expect(loadDevelopmentConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(4000);
});

test('an optional service that is only partly configured names what is missing', () => {
  expect(() => loadDevelopmentConfig({ DATABASE_URL, TURN_URLS: 'turn:127.0.0.1:3478' })).toThrow(
    'TURN_SECRET',
  );
});
