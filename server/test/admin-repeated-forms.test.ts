import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { formatDate } from '../src/operations/format-values.js';
import {
  createStaff,
  createStaffBrowser,
  listStaffActions,
  PATIENT_VALUES,
  STAFF_PASSWORD,
  startWithOperator,
  submitPatient,
  uploadSheet,
} from './support/admin.js';
import { createProfessional, createReview } from './support/booking.js';
import { PRODUCT_CELLS, toCsv } from './support/catalog-import.js';
import { startServerOnFile } from './support/database-file.js';
import { createLinkedMinor } from './support/family.js';
import { createProduct } from './support/products.js';
import type { TestServer } from './support/test-server.js';
import { createUser, getBirthDateForAge } from './support/users.js';

const IMAGE_VALUES = {
  file: {
    name: 'foto.png',
    content: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  },
};

const openProduct = ({ server, operator }, subpath = '', columns = {}) =>
  operator.open(
    `/admin/lists/products/${createProduct(server, { sku: 'A-1', ...columns }).id}${subpath}`,
  );

const openAccount = ({ server, operator }) =>
  operator.open(`/admin/accounts/${createUser(server).id}`);

const openClinicStaff = ({ server, operator }, subpath: string) =>
  operator.open(`/admin/team/${createStaff(server, { clinic: 'Pele Viva' }).id}${subpath}`);

const createClinic = ({ server }) => createStaffBrowser(server, { clinic: 'Pele Viva' });

/** By audit action: the page of the form, its button and its values. */
const FORMS = {
  created: async ({ operator }) => [
    await operator.open('/admin/lists/stores/new'),
    'Salvar',
    { store: 'Loja Nova', host: 'nova.example.com' },
  ],
  updated: async (context) => [await openProduct(context), 'Salvar', { brand: 'Solenne' }],
  retired: async (context) => [await openProduct(context, '/retire'), 'Retirar do app'],
  restored: async (context) => [
    await openProduct(context, '', { retiredAt: new Date().toISOString() }),
    'Devolver ao app',
  ],
  imported: async ({ operator }) => [
    await uploadSheet(operator, 'products', toCsv(PRODUCT_CELLS)),
    'Aplicar no app',
  ],
  image_uploaded: async (context) => [
    await openProduct(context, '/image'),
    'Salvar foto',
    IMAGE_VALUES,
  ],
  async image_removed(context) {
    const product = await (
      await openProduct(context, '/image')
    ).submit('Salvar foto', IMAGE_VALUES);
    return [await product.follow('Trocar foto'), 'Sim, remover'];
  },
  async review_removed({ server, operator }) {
    const { id } = await createReview(server, createProfessional(server), createUser(server), {
      doctorVerified: true,
    });
    return [await operator.open(`/admin/reviews/${id}/remove`), 'Remover', { reason: 'abusive' }];
  },
  birth_date_corrected: async (context) => [
    await openAccount(context),
    'Corrigir a data',
    { birthDate: '17/05/1990', reason: 'user_typo' },
  ],
  async underage_account_deleted(context) {
    const values = { birthDate: formatDate(getBirthDateForAge(11)), reason: 'user_typo' };
    return [
      await (await openAccount(context)).submit('Corrigir a data', values),
      'Excluir a conta',
    ];
  },
  async guardian_removed({ server, operator }) {
    const { id } = createLinkedMinor(server, createUser(server));
    const form = await operator.open(`/admin/accounts/${id}/remove-guardian`);
    return [form, 'Remover', { reason: 'phone_lost' }];
  },
  code_issued: async (context) => [
    await (await createClinic(context)).open('/admin/codes/new'),
    'Enviar código',
    PATIENT_VALUES,
  ],
  code_reissued: async (context) => [
    await (await submitPatient(await createClinic(context))).follow('Reenviar'),
    'Reenviar',
  ],
  code_revoked: async (context) => [
    await (await submitPatient(await createClinic(context))).follow('Cancelar'),
    'Cancelar',
  ],
  staff_disabled: async (context) => [await openClinicStaff(context, '/disable'), 'Desativar'],
  staff_enabled: async (context) => [
    await (await openClinicStaff(context, '/disable')).submit('Desativar'),
    'Reativar',
  ],
  password_reset: async (context) => [await openClinicStaff(context, '/reset-password'), 'Criar'],
  password_changed: async ({ operator }) => [
    await operator.open('/admin/password'),
    'Salvar senha',
    {
      currentPassword: STAFF_PASSWORD,
      newPassword: 'outra frase comprida',
      repeatedPassword: 'outra frase comprida',
    },
  ],
};

/** Two requests at once are a double click. The third is the retry after a lost response. */
async function submitThreeTimes(action: string, server?: TestServer) {
  const context = await startWithOperator(server);
  const [form, buttonLabel, values] = await FORMS[action](context);
  const request = form.createRequest(buttonLabel, values);
  const pages = await Promise.all([form.browser.load(request), form.browser.load(request)]);
  pages.push(await form.browser.load(request));
  return { server: context.server, pages };
}

describe('a repeated form', () => {
  it.each(Object.keys(FORMS))('is %s once, and shows the same page each time', async (action) => {
    const { server, pages } = await submitThreeTimes(action);

    expect(listStaffActions(server).filter((entry) => entry.endsWith(action))).toHaveLength(1);
    expect(pages.map(({ response }) => response.status)).toEqual([200, 200, 200]);
    expect(new Set(pages.map(({ text }) => text)).size).toBe(1);
  });

  it('is retired once when two workers receive it', async () => {
    const { server } = await submitThreeTimes('retired', await startServerOnFile());

    expect(listStaffActions(server)).toEqual(['Marina: retired']);
  });

  it('sends one SMS for a code', async () => {
    const { server } = await submitThreeTimes('code_issued');

    expect(server.smsSender.messages).toHaveLength(1);
  });
});
