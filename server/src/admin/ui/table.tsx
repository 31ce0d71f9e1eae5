import type { ComponentChildren } from 'preact';
import { PAGE_SIZE } from '../http/paging.js';
import { addQuery } from '../http/paths.js';
import { usePage } from '../http/render-page.js';
import { Button, LinkButton } from './buttons.js';
import { HiddenFields } from './form.js';
import { formatNumber } from './format.js';
import { Icon } from './icon.js';

export interface Column<Item> {
  title: string;
  /** `number` and `actions` align right; `actions` also hides its title. `narrow` never wraps. */
  kind?: 'number' | 'actions' | 'narrow';
  render(item: Item): ComponentChildren;
}

export function Table<Item>({ columns, items }: { columns: Column<Item>[]; items: Item[] }) {
  return (
    <table>
      <thead>
        <tr>
          {columns.map(({ title, kind }) => (
            <th scope="col" class={kind && `cell-${kind}`}>
              {kind === 'actions' ? <span class="visually-hidden">{title}</span> : title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {items.map((item) => (
          <tr>
            {columns.map((column) => (
              <td class={column.kind && `cell-${column.kind}`}>{column.render(item)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** A row's name over a line of detail. */
export function TitleCell({
  title,
  href,
  detail,
}: {
  title: string;
  href?: string;
  detail?: ComponentChildren;
}) {
  return (
    <div class="title-cell">
      {href ? <a href={href}>{title}</a> : <strong>{title}</strong>}
      {detail && <span class="muted">{detail}</span>}
    </div>
  );
}

/** The current address with `changes`, on its first page and without a notice. */
function useQueryLink(path?: string) {
  const page = usePage();
  return (changes: Record<string, string | number>) =>
    addQuery(path ?? page.path, { ...page.query, notice: '', count: '', page: '', ...changes });
}

export function Pagination({
  pageNumber,
  totalCount,
  path,
}: {
  pageNumber: number;
  totalCount: number;
  path?: string;
}) {
  const createLink = useQueryLink(path);
  if (totalCount <= PAGE_SIZE) return null;
  const [first, last] = [
    (pageNumber - 1) * PAGE_SIZE + 1,
    Math.min(pageNumber * PAGE_SIZE, totalCount),
  ];
  return (
    <nav class="pagination" aria-label="Páginas">
      <span class="muted">
        {formatNumber(first)} a {formatNumber(last)} de {formatNumber(totalCount)}
      </span>
      {pageNumber > 1 && (
        <LinkButton href={createLink({ page: pageNumber - 1 })} isSmall>
          Anterior
        </LinkButton>
      )}
      {last < totalCount && (
        <LinkButton href={createLink({ page: pageNumber + 1 })} isSmall>
          Próxima
        </LinkButton>
      )}
    </nav>
  );
}

interface TabsProps {
  label: string;
  /** The query parameter that a tab sets. */
  parameter: string;
  current: string;
  tabs: { value: string; label: string; count?: number }[];
  path?: string;
  /** The id of the element to stay at. */
  anchor?: string;
}

export function Tabs({ label, parameter, current, tabs, path, anchor }: TabsProps) {
  const createLink = useQueryLink(path);
  return (
    <nav class="tabs" aria-label={label}>
      {tabs.map(({ value, label: tabLabel, count }) => (
        <a
          href={createLink({ [parameter]: value }) + (anchor ? `#${anchor}` : '')}
          aria-current={value === current ? 'true' : undefined}
        >
          {tabLabel}
          {count !== undefined && <span class="tab-count"> {formatNumber(count)}</span>}
        </a>
      ))}
    </nav>
  );
}

/** `keptValues` are the other filters, which a search must not reset. */
export function SearchForm({
  label,
  query,
  keptValues = {},
}: {
  label: string;
  query: string;
  keptValues?: Record<string, string | undefined>;
}) {
  return (
    <form class="search" role="search">
      <Icon name="magnifying-glass" />
      <input
        type="search"
        name="query"
        value={query}
        placeholder={label}
        aria-label={label}
        maxLength={200}
      />
      <HiddenFields values={keptValues} />
      <Button variant="quiet" isSmall>
        Buscar
      </Button>
    </form>
  );
}
