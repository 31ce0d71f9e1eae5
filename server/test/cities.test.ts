import { describe, expect, it } from 'vitest';
import { findCity } from '../src/cities/cities.js';
import { INDEXED_CITIES } from '../src/cities/city-index.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

async function searchCityNames(query: string): Promise<string[]> {
  const user = createUser(await startTestServer());
  const response = await user.http.get('/cities').query({ query, limit: 100 }).expect(200);
  return response.body.items.map((city: { name: string }) => city.name);
}

describe('findCity', () => {
  it.each([
    ['Manaus, AM', 'humid', 'America/Manaus'],
    ['Recife, PE', 'humid', 'America/Recife'],
    ['Petrolina, PE', 'dry', 'America/Recife'],
    ['Porto Alegre, RS', 'temperate', 'America/Sao_Paulo'],
    ['Curitiba, PR', 'cold', 'America/Sao_Paulo'],
  ])('gives %s the climate %s and the time zone %s', (name, climate, timeZone) => {
    expect(findCity(name)).toMatchObject({ name, climate, timeZone });
  });

  it.each(['sao paulo, sp', 'SÃO PAULO - SP', ' São  Paulo/SP '])(
    'reads %j as São Paulo',
    (name) => {
      expect(findCity(name)?.name).toBe('São Paulo, SP');
    },
  );

  it.each(['Recife', 'Recife, SP', 'Lisboa, PT', ''])('finds no city for %j', (name) => {
    expect(findCity(name)).toBeUndefined();
  });

  it('prefers the municipality to a village of the same name and state', () => {
    expect(findCity('Sobradinho, BA')?.lat).toBeCloseTo(-9.47, 1);
  });

  it.each(['Mesquita, RJ', 'Fernando de Noronha, PE', 'Juazeirinho, PB', 'Mundo Novo, MS'])(
    'finds %s by its official name',
    (name) => {
      expect(findCity(name)?.name).toBe(name);
    },
  );

  it.each([
    ['Mineiros, GO', 'America/Sao_Paulo'],
    ['Paranaíba, MS', 'America/Campo_Grande'],
    ['Plácido de Castro, AC', 'America/Rio_Branco'],
    ['Tabatinga, AM', 'America/Eirunepe'],
    ['Fernando de Noronha, PE', 'America/Noronha'],
  ])('returns for the border town %s the time zone %s', (name, timeZone) => {
    expect(findCity(name)?.timeZone).toBe(timeZone);
  });

  it.each([
    ['Jutaí, AM', -2.75, -66.77],
    ['Sapezal, MT', -13.54, -58.82],
    ['Cerro Azul, PR', -24.82, -49.26],
  ])('returns the municipal seat of %s', (name, lat, lng) => {
    expect(findCity(name)).toMatchObject({
      lat: expect.closeTo(lat, 1),
      lng: expect.closeTo(lng, 1),
    });
  });

  it('returns the municipality for a former spelling of its name', () => {
    expect(findCity('Santa Isabel do Pará, PA')?.name).toBe('Santa Izabel do Pará, PA');
  });

  it('returns a district with its own position', () => {
    expect(findCity('Ceilândia, DF')?.lng).toBeCloseTo(-48.13, 1);
  });
});

describe('INDEXED_CITIES', () => {
  it('holds 5,571 municipalities', () => {
    expect(INDEXED_CITIES.filter(({ population }) => population > 0)).toHaveLength(5571);
  });

  it('gives each name and alias to one city', () => {
    const keys = INDEXED_CITIES.flatMap(({ searchKey, aliasKeys }) => [searchKey, ...aliasKeys]);

    expect(new Set(keys).size).toBe(keys.length);
  });
});

describe('GET /cities', () => {
  it('ignores case and accents', async () => {
    expect(await searchCityNames('FLORIANOPOLIS')).toEqual(['Florianópolis, SC']);
  });

  it('ignores apostrophes', async () => {
    expect(await searchCityNames('santa barbara doeste')).toEqual(["Santa Bárbara d'Oeste, SP"]);
  });

  it('matches from the start of a later word', async () => {
    expect(await searchCityNames('horizonte')).toContain('Belo Horizonte, MG');
  });

  it('ranks a capital above other cities of the same name', async () => {
    const names = await searchCityNames('palmas');

    expect(names.slice(0, 2)).toEqual(['Palmas, TO', 'Palmas, PR']);
  });

  it('ranks an exact name above a capital that only contains it', async () => {
    const names = await searchCityNames('horizonte');

    expect(names.slice(0, 2)).toEqual(['Horizonte, CE', 'Belo Horizonte, MG']);
  });

  it.each([
    ['campinas', 'Campinas, SP'],
    ['santo andre', 'Santo André, SP'],
    ['ribeirao p', 'Ribeirão Preto, SP'],
    ['uber', 'Uberlândia, MG'],
  ])('ranks the largest city of the best match first for %j', async (query, expectedName) => {
    const [firstName] = await searchCityNames(query);

    expect(firstName).toBe(expectedName);
  });

  it('finds a municipality by its former name', async () => {
    expect(await searchCityNames('boa saude')).toEqual(['Januário Cicco, RN']);
  });

  it('lists the 27 capitals for an empty query', async () => {
    expect(await searchCityNames('')).toHaveLength(27);
  });

  it('treats pattern characters as text', async () => {
    expect(await searchCityNames('rec.*fe%')).toEqual([]);
  });

  it('continues after the cursor', async () => {
    const user = createUser(await startTestServer());
    const firstPage = await user.http.get('/cities').query({ query: 'palmas', limit: 1 });

    const secondPage = await user.http
      .get('/cities')
      .query({ query: 'palmas', limit: 1, cursor: firstPage.body.nextCursor });

    expect(secondPage.body.items).toMatchObject([{ name: 'Palmas, PR' }]);
  });

  it('rejects a query of more than 100 characters', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http.get('/cities').query({ query: 'a'.repeat(101) });

    expect(response.status).toBe(400);
  });
});
