import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createAccount } from '@test/accounts';
import { createFakeMap } from '@test/adapters/map';
import { createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createNearby, createSlot } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { ProfessionalsScreen } from './ProfessionalsScreen';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

function setLocationPermission(granted: boolean) {
  const response = { granted } as Location.LocationPermissionResponse;
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
}

function turnLocationServicesOff() {
  setLocationPermission(true);
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services are off.'));
}

function renderSearch({ items = [createNearby()], account = createAccount(), adapters = {} } = {}) {
  const requests = fakeApi({
    'GET /me': account,
    'GET /professionals': createPage(items),
    'GET /cities': createPage([{ name: 'Manaus, AM' }]),
  });
  const getLastSearch = () =>
    Object.fromEntries(
      requests.findLast(({ route }) => route === 'GET /professionals')?.query ?? [],
    );
  return { ...renderScreen(ProfessionalsScreen, { adapters }), getLastSearch };
}

beforeEach(() => {
  setLocationPermission(false);
  const position = { coords: { latitude: -8.0476543, longitude: -34.8771234 } };
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue(position as Location.LocationObject);
});

describe('search origin', () => {
  it('uses the device position, rounded to three decimals', async () => {
    setLocationPermission(true);
    const { getLastSearch } = renderSearch();

    await screen.findByText('Perto de você');

    await waitFor(() => expect(getLastSearch()).toMatchObject({ lat: '-8.048', lng: '-34.877' }));
  });

  it("uses the profile's city when the permission is denied", async () => {
    const { getLastSearch } = renderSearch();

    await screen.findByText('Dra. Helena Exemplo');

    expect(getLastSearch()).toMatchObject({ city: 'Recife, PE' });
  });

  it("uses the profile's city when location services are off", async () => {
    turnLocationServicesOff();
    const { getLastSearch } = renderSearch();

    await screen.findByText('Dra. Helena Exemplo');

    expect(getLastSearch()).toMatchObject({ city: 'Recife, PE' });
  });

  it('shows an error in the picker when location services are off', async () => {
    turnLocationServicesOff();
    renderSearch();
    await screen.findByText('Perto de Recife, PE');

    await findAndPressButton('Mudar local');
    await findAndPressButton(/Usar minha localização/);

    expect(await screen.findByText(/^Não conseguimos sua localização/)).toBeOnTheScreen();
  });

  it('prompts for a city when the profile has none', async () => {
    const { getLastSearch } = renderSearch({ account: createAccount({ profile: null }) });

    await findAndPressButton('Escolher cidade');
    await findAndPressButton('Manaus, AM');

    await waitFor(() => expect(getLastSearch()).toMatchObject({ city: 'Manaus, AM' }));
  });

  it('prefers a selected city to the device position', async () => {
    setLocationPermission(true);
    renderSearch();
    await screen.findByText('Perto de você');

    await findAndPressButton('Mudar local');
    await findAndPressButton('Manaus, AM');

    expect(await screen.findByText('Perto de Manaus, AM')).toBeTruthy();
  });
});

describe('search results', () => {
  it('shows the title, registration, specialty and RQE of a physician', async () => {
    renderSearch();

    expect(await screen.findByText('MÉDICA · CRM-PE 000001')).toBeTruthy();
    expect(screen.getByText('Dermatologia · RQE 00001')).toBeTruthy();
  });

  it('opens the booking form from a slot on the card', async () => {
    const { navigations } = renderSearch();

    await findAndPressButton('Agendar Qua, 10 mar · 09:30 com Dra. Helena Exemplo');

    expect(navigations).toMatchObject([{ name: 'Booking', params: { slot: { id: 'slot-1' } } }]);
  });

  it('shows the card of the selected pin', async () => {
    renderSearch({ items: [createNearby(), createNearby({ id: 'other', name: 'Dr. Caio' })] });

    fireEvent.press(await screen.findByRole('tab', { name: 'Mapa' }));
    fireEvent.press(await screen.findByRole('radio', { name: /^Dr. Caio/ }));

    expect(screen.getByText('Dr. Caio')).toBeTruthy();
    expect(screen.queryByText('Dra. Helena Exemplo')).toBeNull();
  });

  it('shows only the list when the map is unavailable', async () => {
    renderSearch({ adapters: { map: { ...createFakeMap(), isAvailable: false } } });

    await screen.findByText('Dra. Helena Exemplo');

    expect(screen.queryByRole('tab', { name: 'Mapa' })).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('shows a notice when the nearest professional is over 50 km away', async () => {
    renderSearch({ items: [createNearby({ distanceKm: 240 })] });

    expect(await screen.findByText(/Estes são os mais próximos/)).toBeTruthy();
  });

  it.each([
    [-180, 0],
    [-300, 1],
  ])('at a UTC offset of %i minutes shows %i time zone labels', async (utcOffsetMinutes, count) => {
    renderSearch({ items: [createNearby({ nextSlots: [createSlot({ utcOffsetMinutes })] })] });

    await screen.findByText('Dra. Helena Exemplo');

    expect(screen.queryAllByText(/^Horário local do consultório \(GMT-\d\)/)).toHaveLength(count);
  });

  it.each([
    [/^Nota mínima/, '4,5 ou mais', { minRating: '4.5' }],
    [/^Área de atuação/, 'Estética', { specialty: 'aesthetics' }],
  ])('applies the filter of the chip %s', async (chipName, optionName, expected) => {
    const { getLastSearch } = renderSearch();

    await findAndPressButton(chipName);
    fireEvent.press(await screen.findByRole('radio', { name: optionName }));

    await waitFor(() => expect(getLastSearch()).toMatchObject(expected));
  });
});
