import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Not 3000, so that the tests never write to the database of `npm run dev`. */
export const API_PORT = Number(process.env.E2E_API_PORT ?? 3100);
export const API_URL = `http://localhost:${API_PORT}`;

export const PREVIEW_ORIGIN = 'http://localhost:8081';
export const PREVIEW_URL = `${PREVIEW_ORIGIN}/?apiPort=${API_PORT}`;

/** The JPEG that Chromium's fake camera shows. It is read each time the camera opens. */
export const CAMERA_FEED_PATH = join(tmpdir(), `vico-camera-feed-${API_PORT}.mjpeg`);

/** The browser window of a 1366x768 laptop, for the back office. */
export const LAPTOP = { width: 1366, height: 660 };
