import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';
import { getLanguage } from '@/locales/i18n';
import { type ConnectionFailure, useConnectionStore } from '@/store/connection';
import { endSession, useSessionStore } from '@/store/session';
import { ApiError, ConnectionError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export type ApiClient = Client<paths>;

export interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
}

type ApiCall<Data, Api = ApiClient> = (api: Api) => Promise<ApiResult<Data>>;

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  idempotencyKey?: string;
  /** Defaults to the token of the current session. */
  token?: string;
}

/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 100;

const DEFAULT_TIMEOUT_MS = 15_000;
const HEALTH_CHECK_TIMEOUT_MS = 5000;

let baseUrl: string | undefined;

export function setApiUrl(apiUrl: string): void {
  baseUrl = apiUrl;
}

/** The API gives the path of a file that it serves itself, and a whole URL for any other. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? `${baseUrl?.replace(/\/$/, '')}${url}` : url;
}

/** Classifies a response that a proxy or a captive portal sent in place of the API. */
function getProxyFailure({ status }: Response): ConnectionFailure {
  if (status === 504) return 'timeout';
  return status === 502 || status === 503 ? 'outage' : 'unreachable';
}

export function setOffline(failure: ConnectionFailure): void {
  useConnectionStore.setState({ lastFailure: failure });
  onlineManager.setOnline(false);
}

/**
 * When the connection drops after the headers, expo/fetch on Android resolves with the bytes that
 * it has, and openapi-fetch reads an empty body without `Content-Length` as a success.
 */
function assertHasBody({ data, response }: ApiResult<unknown>): void {
  if (response.ok && response.status !== 204 && data === undefined) {
    throw new Error(`The response with status ${response.status} has no body.`);
  }
}

function readResult<Data>({ data, error, response }: ApiResult<Data>, token?: string): Data {
  // An error without `errorCode` comes from a proxy or a captive portal, not from the API.
  if (!response.ok && !error?.errorCode) throw new ConnectionError(getProxyFailure(response));
  onlineManager.setOnline(true);
  if (!error) return data as Data;

  // A late 401 for an earlier token must not end the session that replaced it.
  const isCurrentToken = token !== undefined && token === useSessionStore.getState().session?.token;
  if (response.status === 401 && isCurrentToken) {
    const isDeleted = response.headers.get('WWW-Authenticate')?.includes('account_deleted');
    endSession(isDeleted ? 'account_deleted' : 'expired');
  }

  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  throw new ApiError(response.status, error.errorCode, error.message, retryAfterSeconds);
}

/** Unlike `requestApi`, it leaves the app online when the API does not respond. */
export async function sendRequest<Data>(
  callApi: ApiCall<Data>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS, idempotencyKey, ...options }: RequestOptions,
): Promise<Data> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  const token = options.token ?? useSessionStore.getState().session?.token;
  let wasSent = false;
  const api = createClient<paths>({
    baseUrl,
    signal: controller.signal,
    headers: {
      'Accept-Language': getLanguage(),
      Authorization: token && `Bearer ${token}`,
      'Idempotency-Key': idempotencyKey,
    },
    fetch(request) {
      wasSent = true;
      return fetch(request);
    },
  });

  let result: ApiResult<Data>;
  try {
    result = await callApi(api);
    assertHasBody(result);
  } catch (error) {
    if (signal?.aborted || !wasSent) throw error;
    if (!useConnectionStore.getState().hasNetwork) throw new ConnectionError('no_network');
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
    if (error instanceof ConnectionError) setOffline(error.reason);
  }
}

/** Throws `ConnectionError` if the app is offline and a health check confirms it. */
export async function assertOnline(): Promise<void> {
  if (!onlineManager.isOnline()) await checkConnection();
  if (!onlineManager.isOnline()) {
    throw new ConnectionError(useConnectionStore.getState().lastFailure);
  }
}

/** `requestApi` for any method. Only for a request whose repeat changes nothing; see `useWrite`. */
export async function requestWithoutKey<Data>(
  callApi: ApiCall<Data>,
  options: RequestOptions = {},
): Promise<Data> {
  try {
    return await sendRequest(callApi, options);
  } catch (error) {
    if (error instanceof ConnectionError) {
      // A timeout can come from one slow route on a working connection.
      if (error.reason === 'timeout') void checkConnection();
      else setOffline(error.reason);
    }
    throw error;
  }
}

/**
 * Sends one read, as in `requestApi((api) => api.GET('/me'))`, and returns the response body.
 * Throws `ApiError` or `ConnectionError`, or the abort error when `signal` aborts.
 */
export function requestApi<Data>(
  callApi: ApiCall<Data, Pick<ApiClient, 'GET'>>,
  options?: RequestOptions,
): Promise<Data> {
  return requestWithoutKey(callApi, options);
}
