import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createAccount } from '@test/accounts';
import { createFakeMap } from '@test/adapters/map';
import { createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createNearby, createSlot } from '@test/professionals';
import { renderScreen } from '@test/renderScreen';
import { endSession } from '@/store/session';
import { useSearchPreferences } from '@/store/searchPreferences';
import { ProfessionalsScreen } from './ProfessionalsScreen';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
}));

function setLocationPermission(granted: boolean) {
  const response = { granted } as Location.LocationPermissionResponse;
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
}

function setDevicePosition(latitude: number, longitude: number) {
  const position = { coords: { latitude, longitude } } as Location.LocationObject;
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(position);
}

async function reopenApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

function turnLocationServicesOff() {
  setLocationPermission(true);
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services are off.'));
  jest.mocked(Location.enableNetworkProviderAsync).mockRejectedValue(new Error('Declined.'));
}

function renderSearch({ items = [createNearby()], account = createAccount(), adapters = {} } = {}) {
  const requests = fakeApi({
    'GET /me': account,
    'GET /professionals': createPage(items),
    'GET /health-plans': { items: [{ name: 'Cassi', professionalCount: 1 }] },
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
  setDevicePosition(-8.0476543, -34.8771234);
  useSearchPreferences.setState(useSearchPreferences.getInitialState());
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

  it("never opens Android's location dialog unasked", async () => {
    turnLocationServicesOff();
    renderSearch();

    await screen.findByText('Dra. Helena Exemplo');

    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it("uses the position once the user turns location on in Android's dialog", async () => {
    turnLocationServicesOff();
    jest
      .mocked(Location.enableNetworkProviderAsync)
      .mockImplementation(async () => setDevicePosition(-8.05, -34.9));
    const { getLastSearch } = renderSearch();
    await screen.findByText('Perto de Recife, PE');

    await findAndPressButton('Mudar local');
    await findAndPressButton(/Usar minha localização/);

    await waitFor(() => expect(getLastSearch()).toMatchObject({ lat: '-8.05', lng: '-34.9' }));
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

  it.each([
    ['follows the user to another city', -23.55, '-23.55'],
    ['ignores a move of 200 m', -8.046, '-8.048'],
  ])('%s when the app is reopened', async (_title, latitude, lat) => {
    setLocationPermission(true);
    const { getLastSearch } = renderSearch();
    await screen.findByText('Perto de você');

    setDevicePosition(latitude, -34.877);
    await reopenApp();
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(getLastSearch()).toMatchObject({ lat });
  });

  it('does not prompt for the permission again when the app is reopened', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockClear();
    renderSearch();
    await screen.findByText('Dra. Helena Exemplo');

    await reopenApp();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('uses the city that was selected before a restart', async () => {
    const stored = { state: { city: 'Manaus, AM' }, version: 1 };
    await AsyncStorage.setItem('search-preferences', JSON.stringify(stored));
    await useSearchPreferences.persist.rehydrate();

    renderSearch();

    expect(await screen.findByText('Perto de Manaus, AM')).toBeTruthy();
  });

  it('forgets the selected city when the session ends', async () => {
    useSearchPreferences.setState({ city: 'Manaus, AM' });
    renderSearch();
    await screen.findByText('Dra. Helena Exemplo');

    await act(async () => endSession('signed_out'));

    expect(await AsyncStorage.getItem('search-preferences')).not.toContain('Manaus');
  });

  it.each([
    [true, /Derby · 1,2.km$/],
    [false, /Derby · 1,2.km do centro$/],
  ])('with the permission %s, shows the distance as %s', async (isGranted, text) => {
    setLocationPermission(isGranted);
    renderSearch();

    expect(await screen.findByText(text)).toBeTruthy();
  });

  it("names the origin's city beside a professional of another city", async () => {
    renderSearch({ items: [createNearby({ city: 'Olinda, PE' })] });

    expect(await screen.findByText(/1,2.km do centro de Recife$/)).toBeTruthy();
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
    renderSearch({
      items: [createNearby(), createNearby({ id: 'other', name: 'Dr. Caio', lat: -8.06 })],
    });

    await findAndPressButton('Mapa');
    fireEvent.press(await screen.findByRole('radio', { name: /^Dr. Caio/ }));

    expect(screen.getByText('Dr. Caio')).toBeTruthy();
    expect(screen.queryByText('Dra. Helena Exemplo')).toBeNull();
  });

  it('steps through the professionals at one address', async () => {
    renderSearch({
      items: [createNearby(), createNearby({ id: 'other', name: 'Dr. Caio', lat: -8.0501 })],
    });
    await findAndPressButton('Mapa');

    await findAndPressButton('Próximo profissional neste endereço');

    expect(screen.getByRole('radio', { name: '2 profissionais neste endereço' })).toBeChecked();
    expect(screen.getByText('Dr. Caio')).toBeTruthy();
  });

  it('searches the area that the map shows', async () => {
    const { getLastSearch } = renderSearch();
    await findAndPressButton('Mapa');
    const region = { latitude: -23, longitude: -46, latitudeDelta: 1, longitudeDelta: 2 };

    fireEvent(await screen.findByLabelText('map'), 'regionChange', region);
    await findAndPressButton('Buscar nesta área');

    await waitFor(() =>
      expect(getLastSearch()).toMatchObject({
        south: '-23.5',
        north: '-22.5',
        west: '-47',
        east: '-45',
      }),
    );
  });

  it("offers no booking on the professional's own card", async () => {
    renderSearch({ items: [createNearby({ isOwnListing: true })] });

    await screen.findByText('Este é o seu perfil');

    expect(screen.queryByRole('button', { name: /^Agendar/ })).toBeNull();
  });

  it('starts with dermatology', async () => {
    const { getLastSearch } = renderSearch();

    await screen.findByText('Dra. Helena Exemplo');

    expect(getLastSearch()).toMatchObject({ specialty: 'dermatology' });
  });

  it("shows the fee, and the user's health plan first", async () => {
    useSearchPreferences.setState({ healthPlan: 'Cassi' });
    renderSearch();

    expect(await screen.findByText(/^R\$.320 · Cassi, Unimed \+1$/)).toBeTruthy();
  });

  it('shows only the list when the map is unavailable', async () => {
    renderSearch({ adapters: { map: { ...createFakeMap(), isAvailable: false } } });

    await screen.findByText('Dra. Helena Exemplo');

    expect(screen.queryByRole('button', { name: 'Mapa' })).toBeNull();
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
    [/^Convênio/, 'Cassi', { healthPlan: 'Cassi' }],
    [/^Especialidade/, 'Estética', { specialty: 'aesthetics' }],
  ])('applies the filter of the chip %s', async (chipName, optionName, expected) => {
    const { getLastSearch } = renderSearch();

    await findAndPressButton(chipName);
    fireEvent.press(await screen.findByRole('radio', { name: optionName }));

    await waitFor(() => expect(getLastSearch()).toMatchObject(expected));
  });
});
