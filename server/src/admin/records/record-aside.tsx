import type { ComponentChildren } from 'preact';
import type { ProfessionalRow } from '../../booking/professionals/professionals.tables.js';
import { getStoreRow } from '../../catalog/catalog.queries.js';
import type { OfferRow, ProductRow, StoreRow } from '../../catalog/catalog.tables.js';
import { getImagePath } from '../../catalog/images/image-path.js';
import { isFullList } from '../../catalog/ingredients/is-full-list.js';
import { isOfferRestorable } from '../../catalog/retirement.js';
import type { Database } from '../../database/database.js';
import { listRecordHistory } from '../../operations/audit/audit.queries.js';
import { RECORD_LISTS } from '../../operations/lists/lists.js';
import { listProductOffers } from '../../operations/lists/lists.queries.js';
import { getOfferId, offersList } from '../../operations/lists/offers.list.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { RECORD_HISTORY_LENGTH, RecordHistory } from '../history/record-history.js';
import { addQuery, getListPath, getRecordPath } from '../http/paths.js';
import { Button, LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { Form } from '../ui/form.js';
import { formatCount, formatDateTime, formatPrice } from '../ui/format.js';
import { Badge, Notice } from '../ui/status.js';
import { TitleCell } from '../ui/table.js';
import { CheckDate } from './list-tables.js';
import { LIST_TEXTS } from './list-texts.js';

interface StatusCardProps {
  listName: ListName;
  id: string;
  isRetired: boolean;
  canRestore?: boolean;
  children?: ComponentChildren;
}

function StatusCard({ listName, id, isRetired, canRestore = true, children }: StatusCardProps) {
  const path = getRecordPath(listName, id);
  const badge = isRetired ? (
    <Badge tone="neutral">{LIST_TEXTS[listName].retiredLabel}</Badge>
  ) : (
    <Badge tone="success">No app</Badge>
  );
  return (
    <Card title="Situação" action={badge}>
      {children}
      {!isRetired && (
        <LinkButton href={`${path}/retire`} icon="eye-slash">
          Retirar do app
        </LinkButton>
      )}
      {isRetired && canRestore && (
        <Form action={`${path}/restore`}>
          <Button icon="arrow-counter-clockwise" busyLabel="Devolvendo…">
            Devolver ao app
          </Button>
        </Form>
      )}
    </Card>
  );
}

export function ProductPhoto({ product: { imageId, imageUrl, name } }: { product: ProductRow }) {
  if (imageId)
    return <img class="product-photo" src={getImagePath(imageId)} alt={`Foto de ${name}`} />;
  return (
    <p class="muted">
      {imageUrl
        ? `O app busca a foto em ${new URL(imageUrl).hostname}. Envie uma para não depender de outro site.`
        : 'Sem foto, o app desenha uma embalagem.'}
    </p>
  );
}

function ProductAside({ database, product }: { database: Database; product: ProductRow }) {
  const { id, sku, retiredAt, imageId } = product;
  const offers = listProductOffers(database, id);
  const newOfferPath = addQuery(`${getListPath('offers')}/new`, { sku });
  return (
    <>
      <Card
        title="Foto"
        action={
          <LinkButton href={`${getRecordPath('products', id)}/image`} variant="quiet" isSmall>
            {imageId ? 'Trocar foto' : 'Enviar foto'}
          </LinkButton>
        }
      >
        <ProductPhoto product={product} />
      </Card>
      <Card
        title="Ofertas"
        action={
          <LinkButton href={newOfferPath} variant="quiet" isSmall>
            Nova oferta
          </LinkButton>
        }
      >
        {offers.length === 0 && (
          <p class="muted">Sem nenhum preço, o produto não entra nas rotinas.</p>
        )}
        {offers.map(({ record, storeName }) => (
          <div class="spread">
            <TitleCell
              title={storeName}
              href={getRecordPath('offers', getOfferId(record))}
              detail={
                offersList.isRetired(record) ? (
                  'Retirada'
                ) : (
                  <CheckDate checkedAt={record.checkedAt} />
                )
              }
            />
            <strong class="amount">{formatPrice(record.priceCents)}</strong>
          </div>
        ))}
      </Card>
      <StatusCard listName="products" id={id} isRetired={retiredAt !== null}>
        {!isFullList(product.ingredients, product.isIngredientListComplete) && (
          <Notice tone="warning">
            Sem a lista completa de ingredientes, ele não é indicado a quem evita algum.
          </Notice>
        )}
      </StatusCard>
    </>
  );
}

function OfferAside({ database, offer }: { database: Database; offer: OfferRow }) {
  const isRetired = offersList.isRetired(offer);
  const canRestore = isOfferRestorable(offer, getStoreRow(database, offer.storeId));
  const retiredHint = canRestore
    ? 'Salvar o formulário também a devolve ao app.'
    : 'Para ela voltar, a loja precisa estar no app e o link precisa ser do site atual.';
  return (
    <StatusCard
      listName="offers"
      id={getOfferId(offer)}
      isRetired={isRetired}
      canRestore={canRestore}
    >
      <p class="muted">
        Preço verificado em {formatDateTime(offer.checkedAt)}. {isRetired && retiredHint}
      </p>
      <a href={offer.url} target="_blank" rel="noreferrer">
        Abrir a página na loja
      </a>
      <a href={getRecordPath('products', offer.productId)}>Ver o produto</a>
    </StatusCard>
  );
}

function StoreAside({ store: { id, retiredAt } }: { store: StoreRow }) {
  const offersPath = addQuery(getListPath('offers'), {
    storeId: id,
    view: retiredAt ? 'retired' : '',
  });
  return (
    <StatusCard listName="stores" id={id} isRetired={retiredAt !== null}>
      {retiredAt && (
        <p class="muted">
          Devolvê-la traz as ofertas de volta. Salvar o formulário a devolve sem elas, o que serve
          para trocar o site.
        </p>
      )}
      <a href={offersPath}>Ver as ofertas desta loja</a>
    </StatusCard>
  );
}

function ProfessionalAside({
  professional: { id, retiredAt, ratingCount },
}: {
  professional: ProfessionalRow;
}) {
  return (
    <StatusCard listName="professionals" id={id} isRetired={retiredAt !== null}>
      {ratingCount > 0 && (
        <a href={addQuery('/admin/reviews', { professionalId: id })}>
          Ver {formatCount(ratingCount, 'avaliação', 'avaliações')}
        </a>
      )}
    </StatusCard>
  );
}

/** `record` is of the list `listName`. */
export function RecordAside({
  database,
  listName,
  record,
}: {
  database: Database;
  listName: ListName;
  record: unknown;
}) {
  const { recordId } = RECORD_LISTS[listName].toSubject(database, record);
  return (
    <>
      {listName === 'products' && (
        <ProductAside database={database} product={record as ProductRow} />
      )}
      {listName === 'offers' && <OfferAside database={database} offer={record as OfferRow} />}
      {listName === 'stores' && <StoreAside store={record as StoreRow} />}
      {listName === 'professionals' && (
        <ProfessionalAside professional={record as ProfessionalRow} />
      )}
      <RecordHistory items={listRecordHistory(database, recordId, RECORD_HISTORY_LENGTH)} />
    </>
  );
}
