import { isPast } from 'date-fns/isPast';
import type { VNode } from 'preact';
import { getImagePath } from '../../catalog/images/image-path.js';
import { getStaleAt } from '../../catalog/prices/offer-staleness.js';
import { formatInstant, formatPhone } from '../../operations/format-values.js';
import { CATEGORY_LABELS, SPECIALTY_LABELS } from '../../operations/labels.js';
import { getOfferId } from '../../operations/lists/offers.list.js';
import type { ListFilter, ListName, SearchResult } from '../../operations/lists/record-list.js';
import type { RowRange } from '../../operations/search.queries.js';
import { addQuery, getListPath, getRecordPath } from '../http/paths.js';
import { formatCount, formatPrice } from '../ui/format.js';
import { Badge, IconTile } from '../ui/status.js';
import { type Column, Table, TitleCell } from '../ui/table.js';
import { Muted } from '../ui/text.js';
import type { TaskRunner } from '../worker/task-runner.service.js';
import type { TaskName, TaskResult } from '../worker/tasks.js';

type SearchTaskName = Extract<TaskName, `search${Capitalize<ListName>}`>;
type Item<Name extends SearchTaskName> = TaskResult<Name>['items'][number];

const PRODUCT_COLUMNS: Column<Item<'searchProducts'>>[] = [
  {
    title: 'Produto',
    render: ({ record: { id, name, brand, sku, imageId } }) => (
      <div class="media">
        {imageId ? (
          <img class="thumbnail" src={getImagePath(imageId)} alt="" loading="lazy" />
        ) : (
          <IconTile name="drop" tone="neutral" />
        )}
        <TitleCell title={name} href={getRecordPath('products', id)} detail={`${brand} · ${sku}`} />
      </div>
    ),
  },
  { title: 'Categoria', kind: 'narrow', render: ({ record }) => CATEGORY_LABELS[record.category] },
  {
    title: 'Situação',
    render: ({ record, offerCount, hasFullIngredientList }) => (
      <div class="badges">
        {record.retiredAt && <Badge tone="neutral">Retirado</Badge>}
        {offerCount === 0 && <Badge tone="warning">Sem oferta</Badge>}
        {hasFullIngredientList === false && <Badge tone="warning">Sem lista completa</Badge>}
        {Boolean(offerCount && hasFullIngredientList) && <Badge tone="success">Em dia</Badge>}
      </div>
    ),
  },
  {
    title: 'Menor preço',
    kind: 'number',
    render: ({ lowestPriceCents, offerCount }) =>
      lowestPriceCents !== null && (
        <TitleCell
          title={formatPrice(lowestPriceCents)}
          detail={formatCount(offerCount ?? 0, 'loja')}
        />
      ),
  },
];

export function CheckDate({ checkedAt }: { checkedAt: string }) {
  const { date } = formatInstant(checkedAt);
  return isPast(getStaleAt(checkedAt)) ? (
    <Badge tone="warning">{date} · antigo</Badge>
  ) : (
    <>{date}</>
  );
}

const OFFER_COLUMNS: Column<Item<'searchOffers'>>[] = [
  {
    title: 'Produto',
    render: ({ record, product: { name, brand, sku } }) => (
      <TitleCell
        title={name}
        href={getRecordPath('offers', getOfferId(record))}
        detail={`${brand} · ${sku}`}
      />
    ),
  },
  { title: 'Loja', render: ({ storeName }) => storeName },
  {
    title: 'Verificado em',
    kind: 'narrow',
    render: ({ record }) => <CheckDate checkedAt={record.checkedAt} />,
  },
  {
    title: 'Preço',
    kind: 'number',
    render: ({ record }) => <strong>{formatPrice(record.priceCents)}</strong>,
  },
];

const STORE_COLUMNS: Column<Item<'searchStores'>>[] = [
  {
    title: 'Loja',
    render: ({ record }) => (
      <TitleCell title={record.name} href={getRecordPath('stores', record.id)} />
    ),
  },
  { title: 'Site', render: ({ record }) => record.host },
  {
    title: 'Ofertas no app',
    kind: 'number',
    render: ({ record, offerCount }) =>
      offerCount ? (
        <a href={addQuery(getListPath('offers'), { storeId: record.id })}>
          {formatCount(offerCount, 'oferta')}
        </a>
      ) : (
        <Muted>Nenhuma</Muted>
      ),
  },
];

const PROFESSIONAL_COLUMNS: Column<Item<'searchProfessionals'>>[] = [
  {
    title: 'Profissional',
    render: ({ record: { id, name, specialty, registration } }) => (
      <TitleCell
        title={name}
        href={getRecordPath('professionals', id)}
        detail={`${SPECIALTY_LABELS[specialty]} · ${registration}`}
      />
    ),
  },
  { title: 'Cidade', render: ({ record }) => record.city },
  { title: 'Celular', kind: 'narrow', render: ({ record }) => formatPhone(record.phone) },
  {
    title: 'Conta no app',
    kind: 'narrow',
    render: ({ hasAccount }) =>
      hasAccount ? (
        <Badge tone="success">Já entrou</Badge>
      ) : (
        <Badge tone="neutral">Ainda não entrou</Badge>
      ),
  },
];

export interface ListContent {
  counts: SearchResult<unknown>['counts'];
  /** Absent when the page has no row. */
  table?: VNode;
}

function toContent<Row>({ items, counts }: SearchResult<Row>, columns: Column<Row>[]): ListContent {
  return {
    counts,
    table: items.length > 0 ? <Table columns={columns} items={items} /> : undefined,
  };
}

export async function loadListContent(
  tasks: TaskRunner,
  listName: ListName,
  filter: ListFilter,
  range: RowRange,
): Promise<ListContent> {
  switch (listName) {
    case 'products':
      return toContent(await tasks.run('searchProducts', filter, range), PRODUCT_COLUMNS);
    case 'offers':
      return toContent(await tasks.run('searchOffers', filter, range), OFFER_COLUMNS);
    case 'stores':
      return toContent(await tasks.run('searchStores', filter, range), STORE_COLUMNS);
    case 'professionals':
      return toContent(await tasks.run('searchProfessionals', filter, range), PROFESSIONAL_COLUMNS);
  }
}
