import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { createAnalysis } from '@test/analyses';
import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { useCreateAnalysis } from './analysis';
import { createQueryClient } from './queryClient';

type StartRequest = (
  url: string,
  init: { headers: [string, string][] },
  body: Uint8Array,
) => Promise<void>;

const mockStartRequest = jest.fn<StartRequest>();
const mockCancelRequest = jest.fn();
const mockResponseText = JSON.stringify(createAnalysis());

// Only the native module is replaced, so the request passes through expo/fetch as on a phone.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartRequest;
      cancel = mockCancelRequest;
    },
    NativeResponse: class {
      get _rawHeaders() {
        return [];
      }
      get status() {
        return 201;
      }
      addListener() {}
      removeAllListeners() {}
      async text() {
        return mockResponseText;
      }
    },
  },
}));

const NODE_GLOBALS = { fetch, Request, Headers };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x0d, 0x0a, 0x80);

beforeEach(() => {
  const { Request, Headers } = jest.requireActual<typeof globalThis>('whatwg-fetch');
  const { fetch } = jest.requireActual<typeof globalThis>('expo/src/winter/fetch/fetch');
  Object.assign(globalThis, { fetch, Request, Headers });
  mockStartRequest.mockReset();
});

afterEach(() => {
  Object.assign(globalThis, NODE_GLOBALS);
});

function renderUpload(fields = {}) {
  const client = createQueryClient();
  const wrapper = ({ children }) => createElement(QueryClientProvider, { client }, children);
  const { result } = renderHook(useCreateAnalysis, { wrapper });
  return () => result.current.mutateAsync({ getJpeg: async () => JPEG_BYTES, ...fields });
}

describe('useCreateAnalysis under expo/fetch', () => {
  it('sends the JPEG unchanged as the multipart file photo', async () => {
    await act(renderUpload());

    const [, init, body] = mockStartRequest.mock.calls[0]!;
    const boundary = new Map(init.headers)
      .get('content-type')
      ?.split('multipart/form-data; boundary=')[1];
    expect(String.fromCharCode(...body).split('\r\n\r\n')).toEqual([
      `--${boundary}\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\nContent-Type: image/jpeg`,
      `${String.fromCharCode(...JPEG_BYTES)}\r\n--${boundary}--\r\n`,
    ]);
  });

  it('sends each defined field as a multipart part', async () => {
    await act(renderUpload({ photoSource: 'gallery', refinesAnalysisId: undefined }));

    const body = String.fromCharCode(...mockStartRequest.mock.calls[0]![2]);
    expect(body).toContain('name="photoSource"\r\n\r\ngallery\r\n--');
    expect(body).not.toContain('refinesAnalysisId');
  });

  it('resolves to the analysis', async () => {
    const analysis = await act(renderUpload());

    expect(analysis).toEqual(createAnalysis());
  });

  it('cancels the native request after 20 seconds', async () => {
    mockStartRequest.mockImplementation(
      () =>
        new Promise((_resolve, reject) =>
          mockCancelRequest.mockImplementation(() => reject(new Error('Canceled.'))),
        ),
    );
    void renderUpload()().catch(() => undefined);

    await act(() => jest.advanceTimersByTimeAsync(19_999));
    expect(mockCancelRequest).not.toHaveBeenCalled();
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(mockCancelRequest).toHaveBeenCalledTimes(1);
  });
});
