import type { ListFilter, ListName, ListView } from '../../operations/lists/record-list.js';
import { addQuery, getListPath, getUploadPath } from '../http/paths.js';
import { LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { EmptyState, NoMatches } from '../ui/empty-state.js';
import { formatCount } from '../ui/format.js';
import { Page } from '../ui/layout.js';
import { Notice } from '../ui/status.js';
import { Pagination, SearchForm, Tabs } from '../ui/table.js';
import type { ListContent } from './list-tables.js';
import { LIST_TEXTS } from './list-texts.js';

const VIEW_HINTS: Partial<Record<ListView, string>> = {
  no_ingredient_list:
    'Sem a lista inteira do rótulo, o produto não é indicado a gestantes, adolescentes, peles sensíveis nem a quem evita algum ingrediente.',
  no_offer: 'Sem nenhum preço, o produto aparece na busca, mas não entra nas rotinas.',
  stale:
    'O app avisa que estes preços podem ter mudado. Baixe esta lista, atualize os preços e envie-a marcando “Conferi todos os preços hoje”.',
};

interface ListPageProps extends ListContent {
  listName: ListName;
  filter: ListFilter;
  pageNumber: number;
  storeName?: string;
}

function ListActions({ listName }: Pick<ListPageProps, 'listName'>) {
  return (
    <>
      <LinkButton href={`${getListPath(listName)}/new`} icon="plus">
        {LIST_TEXTS[listName].newTitle}
      </LinkButton>
      <LinkButton href={getUploadPath(listName)} icon="upload-simple" variant="primary">
        Enviar planilha
      </LinkButton>
    </>
  );
}

function ListCard({ listName, filter, pageNumber, counts, table }: ListPageProps) {
  const { views, searchLabel } = LIST_TEXTS[listName];
  const { view, query, storeId } = filter;
  const totalCount = counts[view] ?? 0;
  const tabs = Object.entries(views).map(([value, label]) => ({
    value,
    label,
    count: counts[value as ListView],
  }));
  // Importing a retired offer or store restores it, so those lists would not import unchanged.
  const canDownload =
    totalCount > 0 && !(view === 'retired' && ['offers', 'stores'].includes(listName));
  return (
    <>
      <div class="toolbar">
        <Tabs label="Situação" parameter="view" current={view} tabs={tabs} />
        <SearchForm label={searchLabel} query={query} keptValues={{ view, storeId }} />
      </div>
      {table && VIEW_HINTS[view] && <Notice tone="accent">{VIEW_HINTS[view]}</Notice>}
      <Card>
        {canDownload && (
          <div class="card-header card-header-compact">
            <span class="muted">
              {formatCount(totalCount, LIST_TEXTS[listName].singular, LIST_TEXTS[listName].plural)}
            </span>
            <LinkButton
              href={addQuery(`${getListPath(listName)}/download`, { ...filter })}
              icon="download-simple"
              variant="quiet"
              isSmall
            >
              Baixar esta lista
            </LinkButton>
          </div>
        )}
        {table}
        {!table && query && <NoMatches query={query} />}
        {!table && !query && (
          <EmptyState
            icon="check-circle"
            title="Nada por *aqui*"
            message="Nenhum cadastro está nesta situação agora."
          />
        )}
        <Pagination pageNumber={pageNumber} totalCount={totalCount} />
      </Card>
    </>
  );
}

export function ListPage(props: ListPageProps) {
  const { listName, filter, counts, storeName } = props;
  const texts = LIST_TEXTS[listName];
  const isEmptyList = !filter.query && !storeName && !counts.active && !counts.retired;
  return (
    <Page
      title={storeName ? `Ofertas de ${storeName}` : texts.title}
      isTitleLiteral
      eyebrow={storeName ? undefined : listName === 'professionals' ? 'Pessoas' : 'Catálogo'}
      back={storeName ? { href: getListPath(listName), label: 'Todas as ofertas' } : undefined}
      description={texts.description}
      actions={!isEmptyList && <ListActions listName={listName} />}
    >
      {isEmptyList ? (
        <Card>
          <EmptyState icon={texts.icon} title={texts.emptyTitle} message={texts.emptyMessage}>
            <ListActions listName={listName} />
          </EmptyState>
        </Card>
      ) : (
        <ListCard {...props} />
      )}
    </Page>
  );
}
