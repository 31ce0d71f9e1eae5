import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';
import { getLanguage } from '@/locales/i18n';
import { endSession, useSessionStore } from '@/store/session';
import { ApiError, ConnectionError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
}

/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 100;

const DEFAULT_TIMEOUT_MS = 15_000;

let baseUrl: string | undefined;

export function setApiUrl(apiUrl: string): void {
  baseUrl = apiUrl;
}

function readResult<Data>({ data, error, response }: ApiResult<Data>, token?: string): Data {
  // An error without our format comes from a proxy or a captive portal, not from the API.
  onlineManager.setOnline(response.ok || error?.errorCode !== undefined);
  if (response.ok) return data as Data;
  if (!error?.errorCode) throw new ConnectionError('unreachable');

  // A late 401 for an earlier token must not end the session that replaced it.
  const isCurrentToken = token !== undefined && token === useSessionStore.getState().session?.token;
  if (response.status === 401 && isCurrentToken) endSession('expired');

  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  throw new ApiError(response.status, error.errorCode, error.message, retryAfterSeconds);
}

/**
 * Sends one request, as in `requestApi((api) => api.GET('/me'))`, and returns the response body.
 * Throws `ApiError` or `ConnectionError`, or the abort error when `signal` aborts.
 */
export async function requestApi<Data>(
  send: (api: Client<paths>) => Promise<ApiResult<Data>>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: { signal?: AbortSignal; timeoutMs?: number } = {},
): Promise<Data> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  const token = useSessionStore.getState().session?.token;
  const api = createClient<paths>({
    baseUrl,
    signal: controller.signal,
    headers: { 'Accept-Language': getLanguage(), Authorization: token && `Bearer ${token}` },
  });

  let result: ApiResult<Data>;
  try {
    result = await send(api);
  } catch (error) {
    if (signal?.aborted) throw error;
    onlineManager.setOnline(false);
    throw new ConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
  return readResult(result, token);
}
