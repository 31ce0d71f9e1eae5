export const JSON_BODY_LIMIT_BYTES = 100 * 1024;

/** Time allowed for receiving one request, so that a stalled upload releases its memory. */
export const REQUEST_TIMEOUT_MS = 30_000;
