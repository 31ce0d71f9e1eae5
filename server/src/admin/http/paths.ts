import type { ListName } from '../../operations/lists/record-list.js';

export const ADMIN_PATH = '/admin';

/** Omits each parameter that is empty. */
export function addQuery(path: string, query: Record<string, string | number | undefined>): string {
  const entries = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, `${value}`]] : [],
  );
  const separator = path.includes('?') ? '&' : '?';
  return entries.length > 0 ? `${path}${separator}${new URLSearchParams(entries)}` : path;
}

export const getListPath = (listName: ListName) => `/admin/lists/${listName}`;

export const getRecordPath = (listName: ListName, id: string) => `${getListPath(listName)}/${id}`;

export const getUploadPath = (listName: ListName) => `/admin/imports/new/${listName}`;
