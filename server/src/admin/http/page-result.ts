import type { StreamableFile } from '@nestjs/common';
import type { VNode } from 'preact';
import type { NoticeName } from '../ui/notices.js';
import { addQuery } from './paths.js';

export interface Redirect {
  location: string;
  /** A code or a password for the next page to show. It is never in a URL, or stored in clear. */
  secret?: string;
}

/** An applied form redirects. A page in response to a form means that the form was rejected. */
export type PageResult = VNode | Redirect | StreamableFile;

export function redirectTo(path: string, notice?: NoticeName, count?: number): Redirect {
  return { location: addQuery(path, { notice, count }) };
}
