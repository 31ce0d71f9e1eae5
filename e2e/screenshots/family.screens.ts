import type { Page } from '@playwright/test';
import { callApi, createPhone, createUser, logInAs } from '../support/api';
import { failApi, openApp, openTab, pressButton } from '../support/app';
import {
  addSlot,
  bookSlot,
  createProfessional,
  listAppointments,
  setAppointmentStatus,
  setDevicePosition,
} from '../support/booking';
import { captureScreen } from '../support/capture';
import { pressLastButton } from '../support/captureBooking';
import { createFamily, createMinor, openRow, setControls } from '../support/family';
import { expect, test } from '../support/fixtures';
import { getCards } from '../support/products';

/** Scrolls `text` to the top of the screen, and captures it. */
async function captureAt(page: Page, text: string | RegExp, name: string) {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `family-${name}`);
}

test('guardian', async ({ page, t }) => {
  const closeSheet = () => pressLastButton(page, t('common.close'));
  const goBack = () => pressLastButton(page, t('common.back'));
  await openApp(page, await logInAs('guardian'));
  await captureAt(page, t('family.title'), 'list');
  await captureAt(page, t('family.ownSkin.title'), 'list-end');
  await pressButton(page, t('family.request.decline'));
  await captureScreen(page, 'family-decline');
  await closeSheet();

  await openRow(page, 'Júlia');
  await captureAt(page, t('family.usage.today'), 'minor');
  await captureAt(page, t('family.controls.limit'), 'minor-controls');
  await captureAt(page, t('family.link.section'), 'minor-data');
  for (const [row, name] of [
    ['family.controls.limit', 'limit'],
    ['family.data.export', 'export'],
    ['family.link.remove', 'remove'],
  ] as const) {
    await openRow(page, t(row));
    await captureScreen(page, `family-${name}`);
    await closeSheet();
  }
  await page
    .getByRole('switch', { name: t('family.data.analysis') })
    .last()
    .click();
  await captureScreen(page, 'family-withdraw');
  await closeSheet();
  for (const [row, name] of [
    ['family.link.rename', 'nickname'],
    ['family.data.delete', 'delete'],
  ] as const) {
    await openRow(page, t(row));
    await captureScreen(page, `family-${name}`);
    await goBack();
  }
  await goBack();

  await openRow(page, 'Caio');
  await captureAt(page, t('family.controls.limit'), 'minor-17');
  await openRow(page, t('family.controls.booking'));
  await captureAt(page, t('booking.sharing.shared'), 'appointments');
  await page.getByRole('tab', { name: t('booking.appointments.period.past') }).click();
  await captureAt(page, t('family.appointments.past.message'), 'appointments-empty');
  await goBack();
  await goBack();
  await pressButton(page, t('common.openProfile'));
  await captureAt(page, t('profile.title'), 'profile');
});

test('adult without minors', async ({ page, t }) => {
  const adult = await createUser({ profile: null });
  await openApp(page, adult);
  await captureAt(page, t('profile.setup.family'), 'setup-links');
  let restoreApi = await failApi(page, 'pending', '/family');
  await openRow(page, t('profile.setup.family'));
  await captureScreen(page, 'family-loading');
  await restoreApi();
  restoreApi = await failApi(page, 'error', '/family');
  await page.reload();
  await openRow(page, t('profile.setup.family'));
  await captureAt(page, t('common.errors.internal_error'), 'error');
  await restoreApi();
  await pressButton(page, t('common.retry'));
  await captureAt(page, t('family.empty.message'), 'empty');

  await callApi('POST /supervision/invitation', { user: await createMinor(adult.phone, 17) });
  await pressButton(page, t('family.empty.action'));
  await captureAt(page, t('family.invitation.body'), 'invitation');

  await page.route('**/family', (route) =>
    route.fulfill({ json: { minors: [], invitations: [], needsPhoneProof: true } }),
  );
  await callApi('PUT /me/profile', {
    user: adult,
    body: { budget: 'mid', city: null, sensitivities: [] },
  });
  await page.evaluate(() => localStorage.removeItem('query-cache'));
  await page.reload();
  await captureAt(page, t('family.summary.phoneProof'), 'home');
  await openRow(page, t('family.title'));
  await captureAt(page, t('family.phoneProof.body'), 'phone-proof');
  await pressButton(page, t('family.phoneProof.action'));
  await captureScreen(page, 'family-phone-proof-form');
});

test('minor of 14', async ({ page, t }) => {
  await openApp(page, await logInAs('supervisedMinor'));
  await captureAt(page, t('family.supervision.name'), 'minor-home');
  await openRow(page, t('family.supervision.name'));
  await captureAt(page, t('family.supervision.title'), 'supervision');
  await captureAt(page, t('family.controls.storeLinks'), 'supervision-controls');
  await captureAt(page, t('family.supervision.privacy'), 'supervision-privacy');
  await captureAt(page, t('family.supervision.ending'), 'supervision-end');
  await pressLastButton(page, t('common.back'));
  await openTab(page, t('common.tabs.Products'));
  await getCards(page).first().click();
  await captureAt(page, t('family.supervision.storeLinksNotice'), 'no-links');
});

test('requests', async ({ page, otherPage, t }) => {
  const { guardian, minor } = await createFamily();
  const professional = await createProfessional({ feeCents: 28_000 });
  const approve = async () => {
    const [{ id, startsAt }] = await listAppointments(minor);
    const body = { isApproved: true, startsAt };
    await callApi(`POST /family/minors/${minor.userId}/appointments/${id}/decision`, {
      user: guardian,
      body,
    });
    return id;
  };
  await addSlot(professional, '09:30');
  const laterSlotId = await addSlot(professional, '14:00', 5);
  await setDevicePosition(page, professional.position);
  await openApp(page, minor);
  await openTab(page, t('common.tabs.Professionals'));
  await page.getByRole('button', { name: /09:30/ }).first().click();
  await page.getByLabel(t('booking.form.name')).fill('Júlia Souza');
  await captureAt(page, t('booking.approval.required'), 'booking-form');
  await pressButton(page, t('booking.approval.submit'));
  await captureAt(page, t('booking.approval.sentMessage'), 'booking-sent');

  const id = await approve();
  await openApp(otherPage, professional);
  await otherPage.getByRole('button', { name: /^1 / }).first().click();
  await captureAt(
    otherPage,
    t('booking.professionalArea.appointment.minor', { age: 14 }),
    'professional-task',
  );
  await otherPage.getByText('Júlia Souza').last().click();
  await captureScreen(otherPage, 'family-professional-appointment');

  await setAppointmentStatus(professional, id, 'confirmed');
  await callApi(`PUT /appointments/${id}/slot`, { user: minor, body: { slotId: laterSlotId } });
  await callApi(`PATCH /appointments/${id}/details`, {
    user: minor,
    body: { shareAnalysis: true },
  });
  await bookSlot(minor, await addSlot(professional, '16:00', 7));
  await page.reload();
  await openTab(page, t('common.tabs.Professionals'));
  await pressButton(page, t('booking.appointments.title'));
  await captureAt(page, t('booking.approval.sharingAwaited'), 'appointments-sharing');
  await captureAt(
    page,
    t('booking.appointments.status.awaiting_guardian'),
    'appointments-awaiting',
  );
  await openApp(otherPage, guardian);
  await captureAt(otherPage, t('family.request.section'), 'request-reschedule');
  await captureAt(
    otherPage,
    t('family.request.kind.sharing', { name: 'Júlia' }),
    'request-sharing',
  );
});

test('limits and changes', async ({ page, t }) => {
  const { guardian, minor } = await createFamily();
  await setControls(guardian, minor, { dailyLimitMinutes: 5, isAnalysisAllowed: false });
  await callApi(`POST /family/minors/${minor.userId}/export`, { user: guardian });
  await page.clock.install();
  await openApp(page, minor);
  await captureAt(page, t('family.events.data_exported'), 'minor-news');
  await page
    .getByRole('button', { name: /Analis|Analys/ })
    .first()
    .click();
  await captureAt(page, t('family.supervision.analysisMessage'), 'analysis-paused');
  await pressLastButton(page, t('common.back'));

  const restoreApi = await failApi(page, 'offline', '/supervision');
  for (let minute = 0; minute < 6; minute++) await page.clock.fastForward('01:00');
  await captureAt(page, t('family.timeLimit.title'), 'time-limit');
  await captureAt(page, t('family.timeLimit.profile'), 'time-limit-end');
  await restoreApi();

  await page
    .getByRole('button', { name: t('family.supervision.name') })
    .last()
    .click();
  await openRow(page, t('family.supervision.change'));
  await page.getByLabel(t('auth.guardian.name')).fill('Paulo Souza');
  await page.getByLabel(t('auth.guardian.phone')).fill(createPhone());
  await page.getByRole('checkbox', { name: t('auth.guardian.confirmation.supervision') }).click();
  await captureScreen(page, 'family-change');
  await pressButton(page, t('common.continue'));
  await captureAt(page, t('auth.changeGuardian.codesDescription'), 'change-codes');

  await callApi(`DELETE /family/minors/${minor.userId}/link`, { user: guardian });
  await page.reload();
  await captureAt(page, t('family.supervision.guardianLeft'), 'guardian-left');
});

test('a minor without a name, until the link ends', async ({ page, t }) => {
  const { guardian, minor } = await createFamily(15);
  await setControls(guardian, minor, { nickname: null });
  await bookSlot(minor, await addSlot(await createProfessional(), '09:30'));
  const name = t('family.unnamed', { phoneSuffix: minor.phone.slice(-4) });
  await openApp(page, guardian);
  await captureAt(page, name, 'unnamed-list');
  await openRow(page, name);
  await captureAt(page, t('family.link.unnamed'), 'unnamed');
  await callApi('DELETE /me', { user: minor });
  await page
    .getByRole('switch', { name: t('family.controls.storeLinks') })
    .last()
    .click();
  await captureAt(page, t('family.link.goneMessage'), 'link-ended');
});

test('a linked minor of 17', async ({ page, t }) => {
  await openApp(page, (await createFamily(17)).minor);
  await pressButton(page, t('common.openProfile'));
  await openRow(page, t('profile.links.Privacy'));
  await captureAt(page, t('profile.privacy.inventory.supervision.description'), 'inventory');
  await pressButton(page, t('profile.privacy.readNotice'));
  await captureAt(page, t('profile.legal.privacy.sections.supervision.title'), 'notice');
  await page.reload();
  await openRow(page, t('family.supervision.name'));
  await captureAt(page, t('family.supervision.end'), 'supervision-17');
});

test("a clinic's minor", async ({ page, t }) => {
  const minor = await createMinor(createPhone(), 15);
  const account = await callApi('GET /me', { user: minor });
  const changes = { status: 'pending_guardian', guardian: null, phoneStatus: 'unverified' };
  await page.route('**/me', (route) => route.fulfill({ json: { ...account, ...changes } }));
  await openApp(page, minor);
  await captureAt(page, t('auth.guardian.name'), 'clinic-phone');
});

test('a professional without a profile', async ({ page, t }) => {
  const professional = await createProfessional({}, { profile: null });
  await openApp(page, professional);
  await captureAt(page, t('booking.professionalArea.overline'), 'professional-start');
});

test('minors without a link', async ({ page, t }) => {
  await openApp(page, await createMinor(createPhone(), 17));
  await pressButton(page, t('common.openProfile'));
  await captureAt(page, t('family.supervision.name'), 'profile-row');
  await openRow(page, t('family.supervision.name'));
  await captureAt(page, t('family.supervision.title'), 'supervision-unlinked');
  await pressButton(page, t('family.supervision.invite'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'family-invite');

  await openApp(page, await createMinor(createPhone(), 14));
  await openRow(page, t('family.supervision.name'));
  await captureAt(page, t('family.supervision.status.waiting'), 'supervision-waiting');
});
