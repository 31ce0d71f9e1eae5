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

type ApiCall<Data> = (api: Client<paths>) => Promise<ApiResult<Data>>;

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 100;

const DEFAULT_TIMEOUT_MS = 15_000;
const HEALTH_CHECK_TIMEOUT_MS = 5000;

let baseUrl: string | undefined;

export function setApiUrl(apiUrl: string): void {
  baseUrl = apiUrl;
}

function readResult<Data>({ data, error, response }: ApiResult<Data>, token?: string): Data {
  // An error without `errorCode` comes from a proxy or a captive portal, not from the API.
  if (!response.ok && !error?.errorCode) {
    throw new ConnectionError(response.status === 504 ? 'timeout' : 'unreachable');
  }
  onlineManager.setOnline(true);
  if (!error) return data as Data;

  // A late 401 for an earlier token must not end the session that replaced it.
  const isCurrentToken = token !== undefined && token === useSessionStore.getState().session?.token;
  if (response.status === 401 && isCurrentToken) endSession('expired');

  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  throw new ApiError(response.status, error.errorCode, error.message, retryAfterSeconds);
}

async function sendRequest<Data>(
  callApi: ApiCall<Data>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
): Promise<Data> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  const token = useSessionStore.getState().session?.token;
  const api = createClient<paths>({
    baseUrl,
    signal: controller.signal,
    headers: { 'Accept-Language': getLanguage(), Authorization: token && `Bearer ${token}` },
  });

  let result: ApiResult<Data>;
  try {
    result = await callApi(api);
  } catch (error) {
    if (signal?.aborted) throw error;
    throw new ConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
  return readResult(result, token);
}

/** Sets `onlineManager` to whether the API responds to `GET /health`, with any status. */
export async function checkConnection(): Promise<void> {
  try {
    await sendRequest((api) => api.GET('/health'), { timeoutMs: HEALTH_CHECK_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof ConnectionError) onlineManager.setOnline(false);
  }
}

/**
 * Sends one request, as in `requestApi((api) => api.GET('/me'))`, and returns the response body.
 * Throws `ApiError` or `ConnectionError`, or the abort error when `signal` aborts.
 */
export async function requestApi<Data>(
  callApi: ApiCall<Data>,
  options: RequestOptions = {},
): Promise<Data> {
  try {
    return await sendRequest(callApi, options);
  } catch (error) {
    if (error instanceof ConnectionError) {
      // A timeout can come from one slow route on a working connection.
      if (error.reason === 'timeout') void checkConnection();
      else onlineManager.setOnline(false);
    }
    throw error;
  }
}
