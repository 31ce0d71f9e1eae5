import { describe, expect, it } from 'vitest';
import { formatDate } from '../src/operations/format-values.js';
import { listStaffActions, startWithOperator } from './support/admin.js';
import { isTextStored } from './support/auth.js';
import { createProfessional, createReview } from './support/booking.js';
import { readBody, startFamily } from './support/family.js';
import { startWithRoutine } from './support/routines.js';
import { createUser, getBirthDateForAge } from './support/users.js';

const CORRECT = 'Corrigir a data';

const createAgeValues = (age: number) => ({
  birthDate: formatDate(getBirthDateForAge(age)),
  reason: 'guardian_report',
});

async function openAccount() {
  const { server, operator } = await startWithOperator();
  const user = createUser(server, { phone: '+5511912345678', birthDate: '1990-05-17' });
  const search = await operator.open('/admin/accounts');
  const page = await search.submit('Buscar conta', { phone: '11 91234-5678' });
  return { server, operator, user, page };
}

async function openReviewRemoval(text = 'Compre no meu site') {
  const { server, operator } = await startWithOperator();
  const professional = createProfessional(server);
  const patient = createUser(server);
  await createReview(server, professional, patient, { stars: 1, text, doctorVerified: true });
  const form = await (await operator.open('/admin/reviews')).follow('Remover');
  const getProfessional = () => readBody(patient, `/professionals/${professional.row.id}`);
  return { server, operator, form, getProfessional };
}

describe("an account's page", () => {
  it('is the same before and after the user has an analysis and a routine', async () => {
    const { server, user } = await startWithRoutine();
    const { operator } = await startWithOperator(server);
    const newUser = createUser(server, { profile: null });

    const [page, newUserPage] = await Promise.all(
      [user, newUser].map(({ id }) => operator.open(`/admin/accounts/${id}`)),
    );

    expect(page.text.replace(page.title, '')).toBe(newUserPage.text.replace(newUserPage.title, ''));
  });

  it('is not found by part of a phone', async () => {
    const { operator } = await openAccount();
    const search = await operator.open('/admin/accounts');

    const page = await search.submit('Buscar conta', { phone: '91234-5678' });

    expect(page.getError('phone')).toContain('Confira o celular');
  });
});

describe('correcting a birth date', () => {
  it('changes the account and records the reason', async () => {
    const { user, page } = await openAccount();

    const result = await page.submit(CORRECT, { birthDate: '17/05/1991', reason: 'user_typo' });

    expect((await readBody(user, '/me')).birthDate).toBe('1991-05-17');
    expect(result.getText('.timeline')).toMatch(
      /Marina.*de 17\/05\/1990 para 17\/05\/1991Motivo: Erro da pessoa/,
    );
  });

  it.each([
    ['a reason', {}, 'reason'],
    ['a note for another reason', { reason: 'other' }, 'note'],
  ])('requires %s', async (_, values, fieldName) => {
    const { user, page } = await openAccount();

    const result = await page.submit(CORRECT, { birthDate: '17/05/1991', ...values });

    expect(result.getError(fieldName)).not.toBe('');
    expect((await readBody(user, '/me')).birthDate).toBe('1990-05-17');
  });

  it('requires a guardian once the age of 14 is confirmed', async () => {
    const { user, page } = await openAccount();

    await (await page.submit(CORRECT, createAgeValues(14))).submit('Está certo, corrigir');

    expect((await readBody(user, '/me')).status).toBe('pending_guardian');
  });

  it('deletes the account once an age under 13 is confirmed', async () => {
    const { server, user, page } = await openAccount();

    await (await page.submit(CORRECT, createAgeValues(11))).submit('Excluir a conta');

    expect((await user.http.get('/me')).status).toBe(401);
    expect(listStaffActions(server)).toEqual(['Marina: underage_account_deleted']);
  });

  it('deletes the note with the account, and keeps the entry', async () => {
    const { server, operator, user, page } = await openAccount();
    await page.submit(CORRECT, { birthDate: '17/05/1991', reason: 'other', note: 'RG de Joana' });

    server.database.connection.prepare('delete from users where id = ?').run(user.id);

    const [newestRow] = (await operator.open('/admin/history')).rows;
    expect(newestRow).toMatch(/MarinaCorrigiu.*Dados apagados com a conta/);
    expect(newestRow).not.toContain('Joana');
  });
});

describe('removing a guardian', () => {
  it('makes the minor name another', async () => {
    const { server, minor } = await startFamily();
    const { operator } = await startWithOperator(server);
    const form = await operator.open(`/admin/accounts/${minor.id}/remove-guardian`);

    await form.submit('Remover o responsável', { reason: 'phone_lost' });

    expect((await readBody(minor, '/me')).status).toBe('pending_guardian');
  });
});

describe('removing a review', () => {
  it('erases its text and its rating', async () => {
    const { server, form, getProfessional } = await openReviewRemoval('Compre no meu site');

    await form.submit('Remover avaliação', { reason: 'advertising' });

    expect((await getProfessional()).ratingCount).toBe(0);
    expect(isTextStored(server, 'Compre no meu site')).toBe(false);
  });

  it('records the reason', async () => {
    const { operator, form } = await openReviewRemoval();

    await form.submit('Remover avaliação', { reason: 'advertising' });

    const [newestRow] = (await operator.open('/admin/history')).rows;
    expect(newestRow).toMatch(/MarinaRemoveu uma avaliação.*Motivo: Propaganda/);
  });

  it('requires a reason', async () => {
    const { form, getProfessional } = await openReviewRemoval();

    const page = await form.submit('Remover avaliação');

    expect(page.getError('reason')).toBe('Escolha o motivo.');
    expect((await getProfessional()).ratingCount).toBe(1);
  });
});
