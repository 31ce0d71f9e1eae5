import { describe, expect, it } from 'vitest';
import { listStaffActions, startWithOperator } from './support/admin.js';
import { createProfessional } from './support/booking.js';
import { createCatalogWithOffer } from './support/catalog-import.js';
import { createUser } from './support/users.js';

const NEW_RECORDS = {
  stores: { store: 'Loja Nova', host: 'https://www.nova.example.com/' },
  products: {
    sku: 'B-1',
    name: 'Gel Novo',
    brand: 'Aurela',
    category: 'Limpeza',
    skin_types: ['Seca', 'Oleosa'],
    ingredients: 'Aqua, Glycerin, Phenoxyethanol',
  },
  offers: {
    sku: 'A-2',
    store: 'Farmácia Modelo',
    price: '42,90',
    url: 'https://loja.example.com/b',
  },
  professionals: {
    name: 'Dra. Ana Lima',
    phone: '(81) 99123-4567',
    specialty: 'Dermatologia',
    registration: 'CRM-PE 12345',
    rqe: '123',
    city: 'Recife, PE',
    address_area: 'Graças',
    lat: '-8,0452',
    lng: '-34,9011',
  },
};
const LIST_NAMES = Object.keys(NEW_RECORDS);

/** With one record in each list. */
async function startWithRecords() {
  const { server, operator } = await startWithOperator();
  const catalog = createCatalogWithOffer(server.database);
  createProfessional(server);
  const listRows = async (listName: string, search = '') =>
    (await operator.open(`/admin/lists/${listName}?${search}`)).rows;
  const openRecord = async (listName: string) => {
    const list = await operator.open(`/admin/lists/${listName}`);
    return operator.open(list.query('tbody a').attr('href'));
  };
  const retireRecord = async (listName: string) =>
    (await (await openRecord(listName)).follow('Retirar do app')).submit('Retirar do app');
  return { server, operator, catalog, listRows, openRecord, retireRecord };
}

describe.each(LIST_NAMES)('a record of %s', (listName) => {
  it('opens after its creation, with who created it', async () => {
    const { operator, catalog } = await startWithRecords();
    catalog.importProducts({ sku: 'A-2' });
    const form = await operator.open(`/admin/lists/${listName}/new`);

    const page = await form.submit('Salvar', NEW_RECORDS[listName]);

    expect(page.getText('.timeline')).toMatch(/^CadastrouMarina/);
  });

  it('moves to the retired view', async () => {
    const { listRows, retireRecord } = await startWithRecords();

    await retireRecord(listName);

    expect(await listRows(listName)).toEqual([]);
    expect(await listRows(listName, 'view=retired')).toHaveLength(1);
  });

  it('returns when restored', async () => {
    const { server, listRows, retireRecord } = await startWithRecords();

    await (await retireRecord(listName)).submit('Devolver ao app');

    expect(await listRows(listName)).toHaveLength(1);
    expect(listStaffActions(server)).toEqual(['Marina: retired', 'Marina: restored']);
  });
});

describe('editing a record', () => {
  it.each(['products', 'stores', 'professionals'])(
    'keeps %s unchanged by default',
    async (name) => {
      const { server, openRecord } = await startWithRecords();

      const page = await (await openRecord(name)).submit('Salvar');

      expect(page.text).toContain('Alterações salvas');
      expect(listStaffActions(server)).toEqual([]);
    },
  );

  it('changes what the app receives', async () => {
    const { server, catalog, openRecord } = await startWithRecords();

    await (await openRecord('offers')).submit('Salvar', { price: 'R$ 64,50' });

    const { body } = await createUser(server).http.get(`/products/${catalog.findProduct().id}`);
    expect(body.offers).toMatchObject([{ priceCents: 6450 }]);
  });

  it('records who changed which value', async () => {
    const { operator, openRecord } = await startWithRecords();

    await (await openRecord('products')).submit('Salvar', { brand: 'Solenne' });

    const [newestRow] = (await operator.open('/admin/history')).rows;
    expect(newestRow).toMatch(/MarinaAlterou.*Marca de Aurela para Solenne/);
  });

  it('shows an error beside its field, and keeps the other values', async () => {
    const { openRecord } = await startWithRecords();
    const form = await openRecord('offers');

    const page = await form.submit('Salvar', { price: '61,00', url: 'https://other.example/a' });

    expect(page.getError('url')).toContain('loja.example.com');
    expect(page.query('#price').val()).toBe('61,00');
  });

  it('requires a confirmation for a price outlier', async () => {
    const { catalog, openRecord } = await startWithRecords();

    const page = await (await openRecord('offers')).submit('Salvar', { price: '5,99' });

    expect(page.text).toContain('Confira antes de salvar');
    expect(catalog.listOffers()).toMatchObject([{ priceCents: 5990 }]);
  });

  it('changes a sku without creating a second product', async () => {
    const { catalog, openRecord } = await startWithRecords();
    const { id } = catalog.findProduct();
    const page = await (await openRecord('products')).submit('Salvar', { sku: 'Z-9' });

    await page.submit('Está certo, salvar');

    expect(catalog.listProducts()).toMatchObject([{ id, sku: 'Z-9' }]);
  });

  it("rejects a new product with another one's sku", async () => {
    const { operator } = await startWithRecords();
    const form = await operator.open('/admin/lists/products/new');

    const page = await form.submit('Salvar', { ...NEW_RECORDS.products, sku: 'a-1' });

    expect(page.getError('sku')).toContain('Outro produto já tem este código');
  });

  it('merges a concurrent edit', async () => {
    const { catalog, openRecord } = await startWithRecords();
    const form = await openRecord('products');
    catalog.importProducts({ brand: 'Solenne' });

    await (await form.submit('Salvar', { name: 'Sérum Leve' })).submit('Salvar');

    expect(catalog.listProducts()).toMatchObject([{ name: 'Sérum Leve', brand: 'Solenne' }]);
  });
});

describe('searching a list', () => {
  it.each([
    ['products', 'SERUM aurela', 1],
    ['products', '%', 0],
    ['offers', 'a-1', 1],
    ['stores', 'farmacia', 1],
    ['stores', "' or 1=1 --", 0],
    ['professionals', 'helena recife', 1],
  ])('in %s, "%s" matches %i', async (listName, query, expectedCount) => {
    const { listRows } = await startWithRecords();

    const rows = await listRows(listName, `query=${encodeURIComponent(query)}`);

    expect(rows).toHaveLength(expectedCount);
  });
});
