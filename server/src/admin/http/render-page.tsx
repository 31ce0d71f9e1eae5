import { createContext, type VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { renderToString } from 'preact-render-to-string';
import type { StaffMember } from '../../operations/staff/staff.queries.js';
import type { StaffRequest } from './staff-request.js';

interface PageContextValue {
  member?: StaffMember;
  path: string;
  query: Record<string, string>;
}

const PageContext = createContext<PageContextValue>({ path: '', query: {} });

export const usePage = () => useContext(PageContext);

/** Pages are JSX templates, in which every text and attribute is escaped. No script renders them again. */
export function renderPage(request: StaffRequest, page: VNode): string {
  const [path = '', ...search] = request.originalUrl.split('?');
  const query = Object.fromEntries(new URLSearchParams(search.join('?')));
  const context = { member: request.staffSession?.member, path, query };
  const html = renderToString(<PageContext.Provider value={context}>{page}</PageContext.Provider>);
  return `<!doctype html>${html}`;
}
