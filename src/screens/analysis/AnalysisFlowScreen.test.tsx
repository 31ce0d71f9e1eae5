import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler, Platform } from 'react-native';
import { createAccount } from '@test/accounts';
import { createFakePhotoFiles } from '@test/adapters/photoFiles';
import { createAnalysis } from '@test/analyses';
import {
  createErrorResponse,
  failToConnect,
  fakeApi,
  type FakeRoutes,
  waitUntilAborted,
} from '@test/fakeApi';
import { setFontScale } from '@test/fontScale';
import { findAndPressButton } from '@test/forms';
import { createFakeDevice, fakeDevice } from '@test/photoLibraries';
import { renderScreen } from '@test/renderScreen';
import openApi from '../../../server/openapi.json';
import { AnalysisFlowScreen } from './AnalysisFlowScreen';
import { RETAKE_HINTS } from './flow/retakeHints';

type PhotoLibraries = typeof import('@test/photoLibraries');

jest.mock(
  'expo-camera',
  () => jest.requireActual<PhotoLibraries>('@test/photoLibraries').fakeCamera,
);
jest.mock(
  'expo-image-picker',
  () => jest.requireActual<PhotoLibraries>('@test/photoLibraries').fakeImagePicker,
);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual<PhotoLibraries>('@test/photoLibraries').fakeImageManipulator,
);
jest.mock('./camera/measureLighting', () => ({ measureLighting: async () => 'dark' }));

let mockIsFocused = true;
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual<object>('@react-navigation/native'),
  useIsFocused: () => mockIsFocused,
}));

const NO_CONSENT = { 'GET /me': createAccount({ analysisConsentAt: null }) };

function openFlow(routes: FakeRoutes = {}, params?: object) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'POST /analysis': createAnalysis(),
    ...routes,
  });
  const adapters = { photoFiles: createFakePhotoFiles(fakeDevice.cacheFiles) };
  return { requests, ...renderScreen(AnalysisFlowScreen, { adapters, params }) };
}

async function takePhoto(routes?: FakeRoutes) {
  const flow = openFlow(routes);
  await findAndPressButton('Tirar foto');
  await screen.findByText('Ficou nítida?');
  return flow;
}

async function sendPhoto(response: FakeRoutes[string]) {
  const flow = await takePhoto({ 'POST /analysis': response });
  await findAndPressButton('Analisar');
  return flow;
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
}

beforeEach(() => {
  Object.assign(fakeDevice, createFakeDevice());
  AppState.currentState = 'active';
  mockIsFocused = true;
  jest.clearAllMocks();
});

describe('consent and permission', () => {
  it('shows an error and sends nothing while the consent is unchecked', async () => {
    const { requests } = openFlow(NO_CONSENT);

    await findAndPressButton('Continuar');

    expect(screen.getByText('Marque a autorização para continuar.')).toBeOnTheScreen();
    expect(requests.map(({ route }) => route)).toEqual(['GET /me']);
  });

  it('shows a toast for the unchecked consent, which large text moves out of view', async () => {
    setFontScale(2);
    openFlow(NO_CONSENT);

    await findAndPressButton('Continuar');

    expect(await screen.findByText('Falta marcar uma opção.')).toBeOnTheScreen();
  });

  it('opens the camera after the consent and the permission are granted', async () => {
    fakeDevice.permission = 'undetermined';
    openFlow({ ...NO_CONSENT, 'PUT /me/analysis-consent': createAccount() });

    fireEvent.press(await screen.findByRole('checkbox', { checked: false }));
    await findAndPressButton('Continuar');

    expect(await screen.findByRole('button', { name: 'Tirar foto' })).toBeOnTheScreen();
  });

  it('links to the settings when the camera is denied', async () => {
    fakeDevice.permission = 'denied';
    const { adapters } = openFlow();

    await findAndPressButton('Abrir ajustes');

    expect(adapters.systemSettings.open).toHaveBeenCalled();
  });

  it('opens the camera after the user allows it in the settings', async () => {
    fakeDevice.permission = 'denied';
    openFlow();
    await screen.findByText('Sem acesso à câmera');
    await setAppState('background');

    fakeDevice.permission = 'granted';
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Tirar foto' })).toBeOnTheScreen();
  });

  it('shows the offline state without a connection', async () => {
    openFlow();
    await screen.findByRole('button', { name: 'Tirar foto' });

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/A análise precisa de conexão/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('shows the measured lighting', async () => {
    openFlow();

    expect(await screen.findByText('Pouca luz')).toBeOnTheScreen();
  });

  it('uses the front camera without mirroring the photo', async () => {
    openFlow();

    await waitFor(() =>
      expect(fakeDevice.openCamera).toMatchObject({ facing: 'front', mirror: false }),
    );
  });

  it('releases the camera in the background', async () => {
    openFlow();
    await waitFor(() => expect(fakeDevice.openCamera).toBeDefined());

    await setAppState('background');

    expect(fakeDevice.openCamera).toBeUndefined();
  });

  it('keeps the camera closed while another screen has the focus', async () => {
    mockIsFocused = false;
    openFlow();

    await screen.findByRole('button', { name: 'Tirar foto' });

    expect(fakeDevice.openCamera).toBeUndefined();
  });

  it('offers the gallery when the camera fails to start', async () => {
    openFlow();
    await waitFor(() => expect(fakeDevice.openCamera).toBeDefined());

    act(() => fakeDevice.openCamera?.onMountError?.({ message: 'Camera in use.' }));

    expect(screen.getByText('A câmera não abriu')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Escolher da galeria' })).toBeOnTheScreen();
  });
});

describe('skin questions', () => {
  const QUESTIONS_DUE = { 'GET /me': createAccount({ areSkinQuestionsDue: true }) };

  it('follow the consent', async () => {
    openFlow({
      'GET /me': createAccount({ analysisConsentAt: null, areSkinQuestionsDue: true }),
      'PUT /me/analysis-consent': QUESTIONS_DUE['GET /me'],
    });

    fireEvent.press(await screen.findByRole('checkbox'));
    await findAndPressButton('Continuar');

    expect(await screen.findByText('Qual é o seu tom de pele?')).toBeOnTheScreen();
  });

  it('lead to the camera when skipped', async () => {
    openFlow({ ...QUESTIONS_DUE, 'PATCH /me/profile': createAccount() });

    await findAndPressButton('Pular as perguntas');

    expect(await screen.findByRole('button', { name: 'Tirar foto' })).toBeOnTheScreen();
  });

  it('stay open when the connection drops', async () => {
    openFlow(QUESTIONS_DUE);
    await screen.findByText('Qual é o seu tom de pele?');

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Qual é o seu tom de pele?')).toBeOnTheScreen();
  });
});

describe('refinement', () => {
  const refinableUntil = '2027-01-10T13:10:00.000Z';
  const refined = createAnalysis({
    photoCount: 2,
    refinableUntil,
    ranges: { acne: { low: 41, high: 51 } },
  });

  async function sendRefiningPhoto(response: FakeRoutes[string]) {
    const flow = openFlow(
      {
        'GET /analysis/analysis-1': createAnalysis({ refinableUntil }),
        'POST /analysis': response,
      },
      { refinesAnalysisId: 'analysis-1' },
    );
    await screen.findByText('Foto 2 de 3');
    await findAndPressButton('Tirar foto');
    await findAndPressButton('Analisar');
    return flow;
  }

  it('shows the earlier range beside the new one', async () => {
    await sendRefiningPhoto(refined);

    expect(await screen.findByLabelText(/entre 41 e 51, antes, de 38 a 54/)).toBeOnTheScreen();
  });

  it('offers a third photo', async () => {
    await sendRefiningPhoto(refined);

    await findAndPressButton('Mais uma, em outra luz');

    expect(await screen.findByText('Foto 3 de 3')).toBeOnTheScreen();
  });

  it('uses the photo in a new analysis after refinement_closed', async () => {
    const handleRequest = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(409, 'refinement_closed'))
      .mockReturnValueOnce(createAnalysis({ id: 'new-id' }));
    const { navigations } = await sendRefiningPhoto(handleRequest);

    await findAndPressButton('Usar em nova análise');

    await waitFor(() => expect(navigations).toMatchObject([{ params: { analysisId: 'new-id' } }]));
  });
});

describe('upload', () => {
  it('opens the result', async () => {
    const { navigations } = await sendPhoto(createAnalysis({ id: 'new-id' }));

    await waitFor(() =>
      expect(navigations).toMatchObject([
        { name: 'AnalysisResult', params: { analysisId: 'new-id' } },
      ]),
    );
  });

  it('encodes the photo with a longest side of 1024 pixels', async () => {
    const { navigations } = await sendPhoto(createAnalysis());

    await waitFor(() => expect(navigations).toHaveLength(1));

    expect(fakeDevice.savedSizes).toEqual([{ width: 768, height: 1024 }]);
  });

  it('has a hint for every quality code of the API', () => {
    const errorCodes = openApi.paths['/analysis'].post.responses['422'].description.split(', ');

    expect(Object.keys(RETAKE_HINTS).sort()).toEqual(
      errorCodes.filter((code) => !code.startsWith('photo_')).sort(),
    );
  });

  it('shows the hint for a rejected photo', async () => {
    await sendPhoto(createErrorResponse(422, 'too_far'));

    expect(await screen.findByRole('heading', { name: 'Chegue mais perto' })).toBeOnTheScreen();
  });

  it('shows the Retry-After delay for analysis_busy', async () => {
    await sendPhoto(createErrorResponse(503, 'analysis_busy', { 'Retry-After': '5' }));

    expect(await screen.findByText(/Tente de novo em 5 segundos/)).toBeOnTheScreen();
  });

  it('sends the same photo again after a timeout', async () => {
    const handleRequest = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(504, 'analysis_timeout'));
    const { navigations } = await sendPhoto(handleRequest.mockReturnValueOnce(createAnalysis()));

    await findAndPressButton('Tentar de novo');

    await waitFor(() => expect(navigations).toMatchObject([{ name: 'AnalysisResult' }]));
  });

  it('shows the consent step again after consent_required', async () => {
    await takePhoto();
    fakeApi({ ...NO_CONSENT, 'POST /analysis': createErrorResponse(403, 'consent_required') });

    await findAndPressButton('Analisar');

    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });

  it('aborts the request when the user cancels', async () => {
    const { requests } = await sendPhoto(waitUntilAborted);
    await waitFor(() => expect(requests.at(-1)?.route).toBe('POST /analysis'));
    const upload = requests.at(-1);

    await findAndPressButton('Cancelar');

    await waitFor(() => expect(upload?.signal.aborted).toBe(true));
  });

  it('shows the photo again when the user cancels', async () => {
    await sendPhoto(waitUntilAborted);

    await findAndPressButton('Cancelar');

    expect(await screen.findByText('Ficou nítida?')).toBeOnTheScreen();
  });
});

describe('photo retention', () => {
  it('writes no file before the user sends the photo', async () => {
    await takePhoto();

    expect(fakeDevice.savedSizes).toEqual([]);
  });

  it('deletes the encoded file before the request starts', async () => {
    let fileCount: number | undefined;

    await sendPhoto(() => {
      fileCount = fakeDevice.cacheFiles.size;
      failToConnect();
    });
    await screen.findByText('Sem conexão');

    expect(fileCount).toBe(0);
  });

  it('deletes the copy of the gallery picker once it is decoded', async () => {
    openFlow();

    await findAndPressButton('Escolher da galeria');
    await screen.findByText('Ficou nítida?');

    expect(fakeDevice.cacheFiles.size).toBe(0);
  });

  it('deletes the copy of the gallery picker when decoding fails', async () => {
    fakeDevice.canDecode = false;
    openFlow();

    await findAndPressButton('Escolher da galeria');
    await screen.findByText(/Não deu para abrir essa foto/);

    expect(fakeDevice.cacheFiles.size).toBe(0);
  });

  it('releases the image on retake', async () => {
    await takePhoto();

    await findAndPressButton('Refazer');

    expect(fakeDevice.liveImages.size).toBe(0);
  });

  it('releases the image that the model rejects', async () => {
    await sendPhoto(createErrorResponse(422, 'poor_light'));

    await screen.findByText('Faltou um pouco de luz');

    expect(fakeDevice.liveImages.size).toBe(0);
  });

  it('releases the image when the screen closes', async () => {
    await takePhoto();

    screen.unmount();

    expect(fakeDevice.liveImages.size).toBe(0);
  });
});

describe('Android back button', () => {
  afterEach(() => {
    Platform.OS = 'ios';
  });

  it('returns from the review to the camera', async () => {
    Platform.OS = 'android';
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await takePhoto();

    act(() => void addListener.mock.lastCall?.[1]({} as never));

    expect(screen.getByRole('button', { name: 'Tirar foto' })).toBeOnTheScreen();
  });
});
