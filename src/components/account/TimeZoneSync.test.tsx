import { describe, expect, it, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { failToConnect, fakeApi, type FakeRoutes } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { TimeZoneSync } from './TimeZoneSync';

let mockDeviceTimeZone: string;

jest.mock('expo-localization', () => ({
  getLocales: () => [],
  useCalendars: () => [{ timeZone: mockDeviceTimeZone }],
}));

const advanceOneMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

/** The account starts in São Paulo. Returns a function that lists the bodies that were sent. */
async function renderSync(
  deviceTimeZone: string,
  response: FakeRoutes[string] = createAccount({ timeZone: deviceTimeZone }),
) {
  mockDeviceTimeZone = deviceTimeZone;
  const requests = fakeApi({
    'GET /me': createAccount({ timeZone: 'America/Sao_Paulo' }),
    'PUT /me/time-zone': response,
    'POST /writes/resolve': failToConnect,
  });
  renderScreen(TimeZoneSync);
  await advanceOneMinute();
  await advanceOneMinute();
  return () =>
    requests.filter(({ route }) => route === 'PUT /me/time-zone').map(({ body }) => body);
}

describe('TimeZoneSync', () => {
  it("sends the device's zone when it differs from the account's", async () => {
    const listBodies = await renderSync('America/Manaus');

    expect(listBodies()).toEqual([{ timeZone: 'America/Manaus' }]);
  });

  it('sends nothing when the zones are equal', async () => {
    const listBodies = await renderSync('America/Sao_Paulo');

    expect(listBodies()).toEqual([]);
  });

  it('does not repeat the request when the server returns the canonical name of an alias', async () => {
    const listBodies = await renderSync(
      'Brazil/East',
      createAccount({ timeZone: 'America/Sao_Paulo' }),
    );

    expect(listBodies()).toHaveLength(1);
  });

  it('retries on reconnection after a connection error', async () => {
    const listBodies = await renderSync('America/Manaus', failToConnect);

    act(() => onlineManager.setOnline(true));
    await advanceOneMinute();

    expect(listBodies()).toHaveLength(2);
  });
});
