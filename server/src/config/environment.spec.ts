import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { describe, expect, test } from 'vitest';
import { Environment, validateEnvironment } from './environment.js';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://localhost/media', MEDIA_DIRECTORY: 'media' };

describe('validateEnvironment', () => {
  test('defaults to loopback with uploads disabled', () => {
    expect(validateEnvironment(Environment, REQUIRED_VARIABLES)).toEqual({
      ...REQUIRED_VARIABLES,
      HOST: '127.0.0.1',
      PORT: '3000',
      UPLOAD_TOKEN: undefined,
    });
  });

  test('treats an empty variable as unset', () => {
    const variables = { ...REQUIRED_VARIABLES, UPLOAD_TOKEN: '' };
    expect(validateEnvironment(Environment, variables).UPLOAD_TOKEN).toBeUndefined();
  });

  test('names every missing variable in one error', () => {
    const validateEmptyEnvironment = () => validateEnvironment(Environment, {});
    expect(validateEmptyEnvironment).toThrow('DATABASE_URL must');
    expect(validateEmptyEnvironment).toThrow('MEDIA_DIRECTORY must');
  });

  test.each([
    ['DATABASE_URL', 'mysql://localhost/media'],
    ['UPLOAD_TOKEN', 'short'],
    ['UPLOAD_TOKEN', 'a token of sufficient length with spaces'],
    ['HOST', 'http://localhost'],
    ['PORT', '70000'],
    ['PORT', 'http'],
  ])('rejects %s=%s', (name, value) => {
    const variables = { ...REQUIRED_VARIABLES, [name]: value };
    expect(() => validateEnvironment(Environment, variables)).toThrow(`${name} must`);
  });
});

test('.env.example lists every variable', async () => {
  const example = await readFile(new URL('../../.env.example', import.meta.url), 'utf8');
  expect(Object.keys(parseEnv(example)).toSorted()).toEqual(
    Object.keys(new Environment()).toSorted(),
  );
});
