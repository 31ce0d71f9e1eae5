import { describe, expect, it } from 'vitest';
import { loadConfig } from './config.js';

describe('loadConfig', () => {
  it('needs no variable', () => {
    expect(loadConfig({})).toMatchObject({ PORT: 3000, TRUSTED_PROXIES: ['127.0.0.1', '::1'] });
  });

  it('reads a list of proxy addresses and subnets', () => {
    const config = loadConfig({ TRUSTED_PROXIES: '127.0.0.0/8, ::1' });

    expect(config.TRUSTED_PROXIES).toEqual(['127.0.0.0/8', '::1']);
  });

  it.each([
    ['PORT', 'http'],
    ['ANALYSES_PER_HOUR', '0'],
    ['TRUSTED_PROXIES', 'true'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => loadConfig({ [name]: value })).toThrow(name);
  });
});
