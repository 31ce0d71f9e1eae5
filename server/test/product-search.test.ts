import { describe, expect, it } from 'vitest';
import { findNames, getProductPage } from './support/product-pages.js';
import { changeProduct, createProduct } from './support/products.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('GET /products?query', () => {
  it.each([
    ['a name without accents or case', 'SERUM acido'],
    ['the start of a word', 'hialu'],
    ['a brand', 'botane'],
    ['an ingredient', 'propanediol'],
    ['an ingredient by its Portuguese name', 'cafeína'],
    ['words from several fields', 'botanê sérum caffeine'],
    ['a phrase with stop words', 'sérum de ácido com cafeína'],
  ])('finds a product by %s', async (_title, query) => {
    const server = await startTestServer();
    createProduct(server, {
      name: 'Sérum Ácido Hialurônico',
      brand: 'Botanê',
      ingredients: ['Propanediol', 'Caffeine'],
    });
    createProduct(server, { name: 'Gel de Limpeza', category: 'cleanser' });

    expect(await findNames(createUser(server), { query })).toEqual(['Sérum Ácido Hialurônico']);
  });

  it('distinguishes one vitamin from another', async () => {
    const server = await startTestServer();
    createProduct(server, { name: 'Gel Luminoso', ingredients: ['Ascorbic Acid'] });
    createProduct(server, { name: 'Creme Vitamina E' });

    expect(await findNames(createUser(server), { query: 'vitamina c' })).toEqual(['Gel Luminoso']);
  });

  it('ranks a match in the name above a match in the ingredients', async () => {
    const server = await startTestServer();
    createProduct(server, { name: 'Gel', ingredients: ['Niacinamide'] });
    createProduct(server, { name: 'Sérum Concentrado Niacinamida' });

    expect(await findNames(createUser(server), { query: 'niacinamida' })).toEqual([
      'Sérum Concentrado Niacinamida',
      'Gel',
    ]);
  });

  it.each(['"sérum', '(sérum]', 'sérum*', '-sérum', "sérum'; --", '%sérum_', 'sérum\u0000'])(
    'reads the punctuation in %j as a separator',
    async (query) => {
      const server = await startTestServer();
      createProduct(server, { name: 'Sérum' });

      expect(await findNames(createUser(server), { query })).toEqual(['Sérum']);
    },
  );

  it.each(['"', '***', 'NEAR(a b)'])('finds nothing for %j', async (query) => {
    const server = await startTestServer();
    createProduct(server, { name: 'Sérum' });

    expect(await findNames(createUser(server), { query })).toEqual([]);
  });
});

describe('GET /products?query as people type', () => {
  const CLEANSER = 'Espuma Purificante';
  const DARK_TINT = 'Fluido Tom 6';
  const LIGHT_TINT = 'Fluido Tom 1';
  const EYE_GEL = 'Roll-on Descanso';
  const MOISTURIZER = 'Loção Conforto';
  const NIGHT_SERUM = 'Gotas da Noite';
  const SPOT_SERUM = 'Gotas Luz';

  /** No name holds a word of the queries below, so each match rests on what the product is. */
  async function startWithCatalog() {
    const server = await startTestServer();
    const sunscreen = { category: 'sunscreen', isTinted: true, size: '50 g' } as const;
    createProduct(server, {
      name: CLEANSER,
      category: 'cleanser',
      skinTypes: ['oily'],
      concerns: ['acne'],
    });
    createProduct(server, { ...sunscreen, name: DARK_TINT, spf: 30, minTone: 5 });
    createProduct(server, { ...sunscreen, name: LIGHT_TINT, spf: 50, maxTone: 2, size: '30 g' });
    createProduct(server, { name: EYE_GEL, category: 'eye', ingredients: ['Caffeine'] });
    createProduct(server, {
      name: MOISTURIZER,
      category: 'moisturizer',
      skinTypes: ['dry'],
      ingredients: ['Sodium Hyaluronate', 'Parfum'],
    });
    createProduct(server, { name: NIGHT_SERUM, ingredients: ['Retinol', 'Dimethicone'] });
    createProduct(server, { name: SPOT_SERUM, brand: 'Solenne', ingredients: ['Kojic Acid'] });
    return createUser(server);
  }

  it.each([
    ['manchas', [SPOT_SERUM]],
    ['espinha', [CLEANSER]],
    ['acne', [CLEANSER]],
    ['olheiras', [EYE_GEL]],
    ['anti-idade', [NIGHT_SERUM]],
    ['hidratantes', [MOISTURIZER]],
    ['protetores', [DARK_TINT, LIGHT_TINT]],
    ['protetor solar facial com cor', [DARK_TINT, LIGHT_TINT]],
    ['protetor para pele negra', [DARK_TINT]],
    ['protetor fps 50', [LIGHT_TINT]],
    ['sabonete líquido facial pra pele oleosa', [CLEANSER]],
    ['hidratante pele oleosa', []],
    ['creme para os olhos', [EYE_GEL]],
    ['eye cream', [EYE_GEL]],
    ['hialuronco', [MOISTURIZER]],
    ['sabontee', [CLEANSER]],
    ['solene', [SPOT_SERUM]],
    ['olhei', [EYE_GEL]],
    ['sérum sem retinol', [SPOT_SERUM]],
    ['sérum para gestante', [SPOT_SERUM]],
    ['hidratante sem perfume', []],
    ['la roche', []],
  ])('finds for %j', async (query, expectedNames) => {
    const names = await findNames(await startWithCatalog(), { query });

    expect(names.sort()).toEqual(expectedNames.sort());
  });

  it.each([
    ['pele oleosa', CLEANSER],
    ['pele negra', DARK_TINT],
  ])('ranks first, for %j, the product that is made for it', async (query, expectedName) => {
    expect(await findNames(await startWithCatalog(), { query, limit: 1 })).toEqual([expectedName]);
  });

  it.each([
    ['hidratante', null, []],
    ['hidratamte', 'hidratante', []],
    ['nivea protetor', 'protetor', ['nivea']],
    ['sérum sem silicone', 'sérum', ['sem silicone']],
  ])('reports how it read %j', async (query, searchedText, ignoredWords) => {
    const page = await getProductPage(await startWithCatalog(), { query });

    expect(page).toMatchObject({ searchedText, ignoredWords });
  });

  it.each(['Sérum Niacinamida 5%', 'Sérum Niacinamida'])(
    'ranks %s first by its whole name',
    async (name) => {
      const server = await startTestServer();
      createProduct(server, { name: `${name} Intense` });
      createProduct(server, { name });

      expect(await findNames(createUser(server), { query: name, limit: 1 })).toEqual([name]);
    },
  );

  it('does not find Aloe Barbadensis for "barba"', async () => {
    const server = await startTestServer();
    createProduct(server, { name: 'Gel', ingredients: ['Aloe Barbadensis Leaf Juice'] });
    createProduct(server, { name: 'Bálsamo Pós-Barba' });

    expect(await findNames(createUser(server), { query: 'barba' })).toEqual(['Bálsamo Pós-Barba']);
  });

  it('no longer finds a product by its former name', async () => {
    const server = await startTestServer();
    const { id } = createProduct(server, { name: 'Orvalho' });

    changeProduct(server, id, { name: 'Sereno' });

    expect(await findNames(createUser(server), { query: 'orvalho' })).toEqual([]);
  });

  it.each([
    'tags:untinted',
    'name:* NOT x',
    'ẞ ǆ 漢字 ﷺ ª ², 𝕤',
    'a'.repeat(200),
    'sem '.repeat(50),
  ])('accepts the query %j', async (query) => {
    const user = await startWithCatalog();

    expect((await user.http.get('/products').query({ query })).status).toBe(200);
  });
});
