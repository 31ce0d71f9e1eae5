import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import type { NestExpressApplication } from '@nestjs/platform-express';
import cookieParser from 'cookie-parser';
import express, { type ErrorRequestHandler, type Request } from 'express';
import { PageErrorFilter } from './http/page-error.filter.js';
import { ADMIN_PATH } from './http/paths.js';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../public/admin', import.meta.url));

const FORM_BODY_LIMIT_BYTES = 256 * 1024;

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

const FONT_FILES = {
  'inter.woff2': '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  'serif.woff2': '@fontsource/instrument-serif/files/instrument-serif-latin-400-normal.woff2',
  'serif-italic.woff2':
    '@fontsource/instrument-serif/files/instrument-serif-latin-400-italic.woff2',
};

/** For every response of the server. The pages load only our own files, and nothing inline. */
export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
};

/** Express matches a path in any case. */
const isAdminRequest = ({ path }: Request) => path.toLowerCase().startsWith(ADMIN_PATH);

function createAssetRouter() {
  const router = express.Router();
  for (const [name, specifier] of Object.entries(FONT_FILES)) {
    const path = resolvePackageFile(specifier);
    const options = {
      dotfiles: 'allow',
      headers: { 'Cache-Control': 'public, max-age=604800' },
    } as const;
    router.get(`/fonts/${name}`, (_request, response) => response.sendFile(path, options));
  }
  // A release changes these files under the same names, so a browser revalidates them.
  const setHeaders = (response: express.Response) =>
    response.setHeader('Cache-Control', 'no-cache');
  return router.use(
    express.static(ASSETS_DIRECTORY, { index: false, redirect: false, setHeaders }),
  );
}

/** Adds what the pages need, under /admin alone: the API has no cookies, and so no CSRF to prevent. */
export function mountAdmin(app: NestExpressApplication): void {
  const errorFilter = new PageErrorFilter();
  const sendErrorPage: ErrorRequestHandler = (error, request, response, _next) =>
    errorFilter.sendErrorPage(error, request, response);

  app.enableCsrfProtection({ exclude: (request: Request) => !isAdminRequest(request) });
  app.use(
    ADMIN_PATH,
    express.Router().use('/assets', createAssetRouter()),
    cookieParser(),
    express.urlencoded({ limit: FORM_BODY_LIMIT_BYTES }),
    sendErrorPage,
  );
}
