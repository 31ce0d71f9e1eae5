import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { callApi, createAnalysis, createUser } from '../support/api';
import { failApi, openApp, openTab } from '../support/app';
import {
  addSlot,
  bookSlot,
  createProfessional,
  createStartedAppointment,
  getFutureDate,
  setAppointmentStatus,
  setDevicePosition,
} from '../support/booking';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `booking-${name}`);
}

/** Opens a screen with `buttonName` in each state of its requests under `path`, ending loaded. */
async function captureRequestStates(
  page: Page,
  t: TFunction,
  path: string,
  name: string,
  buttonName: string | RegExp,
) {
  let restoreApi = await failApi(page, 'error', path);
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(
    (url) => url.pathname.startsWith(path),
    (route) => released.then(() => route.fallback()),
  );
  await pressButton(page, buttonName);
  await captureScreen(page, `booking-${name}-loading`);
  releaseRequests();
  await captureWhenVisible(page, t('common.errors.internal_error'), `${name}-error`);
  await restoreApi();

  restoreApi = await failApi(page, 'offline', path);
  await pressButton(page, t('common.retry'));
  await captureWhenVisible(page, t('common.errors.needs_connection'), `${name}-offline`);
  await restoreApi();
  await pressButton(page, t('common.back'));
  await pressButton(page, buttonName);
}

test('search and detail', async ({ page, t }) => {
  await openApp(page, await createUser({ profile: { city: null, climate: 'humid' } }));
  await openTab(page, t('common.tabs.Professionals'));
  await captureWhenVisible(page, t('booking.location.promptMessage'), 'search-no-city');

  const chooseCity = async (city: string) => {
    await pressButton(page, t('booking.location.change'));
    await pressButton(page, city);
  };
  await pressButton(page, t('booking.location.chooseCity'));
  await pressButton(page, new RegExp(t('booking.location.useDevice')));
  await captureWhenVisible(page, t('booking.location.denied'), 'location-denied');
  let restoreApi = await failApi(page, 'pending', '/professionals');
  await pressButton(page, 'Natal, RN');
  await captureScreen(page, 'booking-search-loading');
  await restoreApi();
  for (const failure of ['error', 'offline'] as const) {
    await pressButton(page, t('booking.location.change'));
    await expect(page.getByText('Belém, PA')).toBeVisible();
    restoreApi = await failApi(page, failure, '/professionals');
    await pressButton(page, 'Belém, PA');
    await captureWhenVisible(page, t('common.retry'), `search-${failure}`);
    await restoreApi();
  }

  await chooseCity('Boa Vista, RR');
  await openTab(page, t('booking.search.view.list'));
  await captureWhenVisible(page, /50\skm/, 'search-nobody-nearby');
  await chooseCity('Recife, PE');
  await captureWhenVisible(page, 'Dra. Helena Exemplo', 'search-list');
  await openTab(page, t('booking.search.view.map'));
  await captureWhenVisible(page, 'Dra. Helena Exemplo', 'search-map');

  await pressButton(page, /^Dra\. Helena Exemplo.*RQE/);
  await page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await captureScreen(page, 'booking-detail');
  await pressButton(page, new RegExp(t('booking.slots.openCalendar', { month: '' })));
  await captureWhenVisible(page, t('booking.slots.calendarTitle'), 'detail-calendar');
  await pressButton(page, t('common.close'));
  await captureWhenVisible(page, t('common.showMore'), 'detail-reviews');
  await pressButton(page, t('common.back'));

  await pressButton(page, new RegExp(t('booking.search.specialtyTitle')));
  await captureWhenVisible(page, t('booking.search.anySpecialty'), 'search-filter');
  await page.route('**/professionals?*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.getByRole('radio', { name: t('booking.specialty.allergy') }).click();
  await captureWhenVisible(page, t('booking.search.noMatchMessage'), 'search-empty');
});

test('booking and appointments', async ({ page, t }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  await createAnalysis(patient);
  const contestedSlotId = await addSlot(professional, '09:30');
  for (const time of ['11:00', '14:00', '15:30']) await addSlot(professional, time);
  await addSlot(professional, '10:00', 4);
  await setDevicePosition(page, professional.position);
  // Home would load the appointments, and leave no loading or error state to capture.
  const restoreAppointments = await failApi(page, 'error', '/appointments');
  await openApp(page, patient);
  await openTab(page, t('common.tabs.Professionals'));
  await expect(page.getByText(t('booking.search.nearYou'))).toBeVisible();
  await restoreAppointments();
  await captureRequestStates(
    page,
    t,
    '/appointments',
    'appointments',
    t('booking.appointments.title'),
  );
  await captureWhenVisible(page, t('booking.appointments.findProfessional'), 'appointments-empty');
  await pressButton(page, t('booking.appointments.findProfessional'));

  const detailPath = `/professionals/${professional.professionalId}`;
  await captureRequestStates(page, t, detailPath, 'detail', /^Dra\. Clara Exemplo.*Aldeota · 0.1/);
  await captureWhenVisible(page, t('booking.detail.noReviews'), 'detail-no-reviews');
  await page.getByRole('radio', { name: '09:30' }).click();
  await pressButton(page, t('booking.detail.book'));
  await pressButton(page, t('booking.form.confirm'));
  await captureWhenVisible(page, t('booking.form.nameRequired'), 'form-invalid');
  await page.getByLabel(t('booking.form.name')).fill('Ana Modelo');
  await page.getByLabel(t('booking.form.note')).fill('Quero rever minha rotina da noite.');
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'booking-form');
  await pressButton(page, t('common.back'));
  await captureWhenVisible(page, t('common.discard.title'), 'form-discard');
  await pressButton(page, t('common.discard.cancel'));

  const restoreApi = await failApi(page, 'offline');
  await pressButton(page, t('booking.form.confirm'));
  await captureWhenVisible(page, t('booking.form.offline'), 'form-offline');
  await restoreApi();
  await bookSlot(await createUser(), contestedSlotId);
  await pressButton(page, t('booking.form.confirm'));
  await captureWhenVisible(page, t('booking.errors.slot_unavailable'), 'form-slot-lost');

  for (const time of ['16:00', '17:00']) {
    const appointmentId = await createStartedAppointment(professional, patient, time);
    await setAppointmentStatus(professional, appointmentId, 'completed');
  }
  await page.getByRole('radio', { name: '14:00' }).click();
  await pressButton(page, t('booking.form.confirm'));
  await captureWhenVisible(page, t('booking.form.pendingMessage'), 'form-pending');
  await pressButton(page, t('booking.appointments.title'));
  await captureWhenVisible(page, t('booking.appointments.analysisShared'), 'appointments-upcoming');
  await pressButton(page, t('booking.appointments.cancel'));
  await captureWhenVisible(page, t('booking.appointments.cancelTitle'), 'appointments-cancel');
  await pressButton(page, t('booking.appointments.cancelConfirm'));
  await expect(page.getByText(t('booking.appointments.cancelled'))).toBeVisible();

  await openTab(page, t('booking.appointments.period.past'));
  await pressButton(page, t('booking.review.write'));
  await page.getByRole('radio', { name: t('booking.detail.stars', { count: 4 }) }).click();
  await page.getByLabel(t('booking.review.text')).fill('Explicou tudo com calma.');
  await captureScreen(page, 'booking-review');
  await pressButton(page, t('booking.review.submit'));
  await captureWhenVisible(page, t('booking.review.status.pending'), 'appointments-past');
});

test('professional area', async ({ page, t, locale }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  await openApp(page, professional);
  await pressButton(page, t('common.openProfile'));
  await captureRequestStates(
    page,
    t,
    '/me/listing',
    'area',
    new RegExp(t('booking.professionalArea.title')),
  );
  await captureWhenVisible(page, t('booking.professionalArea.tasks.emptyMessage'), 'area-empty');

  await createAnalysis(patient);
  for (const time of ['08:00', '10:30', '11:00']) await addSlot(professional, time);
  const details = { note: 'Quero rever minha rotina da noite.', shareAnalysis: true };
  await bookSlot(patient, await addSlot(professional, '09:30'), details);
  await createStartedAppointment(professional, patient, '16:00');
  const appointmentId = await createStartedAppointment(professional, patient, '17:00');
  await setAppointmentStatus(professional, appointmentId, 'completed');
  await callApi('POST /reviews', { user: patient, body: { appointmentId, stars: 5 } });

  await pressButton(page, t('booking.professionalArea.slots.title'));
  await page.getByRole('checkbox').nth(-5).click();
  await captureScreen(page, 'booking-area-add-weekly');
  await openTab(page, t('booking.professionalArea.slots.mode.single'));
  await page.getByLabel(t('booking.professionalArea.slots.time'), { exact: true }).fill('2');
  await pressButton(page, t('booking.professionalArea.slots.submit'));
  await captureWhenVisible(
    page,
    t('booking.professionalArea.slots.invalidTime'),
    'area-add-single-invalid',
  );
  await openTab(page, t('booking.professionalArea.slots.mode.weekly'));
  await page
    .getByLabel(t('booking.professionalArea.slots.startTime'), { exact: true })
    .fill('0900');
  await pressButton(page, t('booking.professionalArea.slots.submit'));

  const appointmentDay = new Date(getFutureDate(2)).toLocaleDateString(
    locale === 'en' ? 'en-GB' : locale,
    {
      timeZone: 'UTC',
      day: 'numeric',
      month: 'long',
    },
  );
  await page.getByRole('radio', { name: `, ${appointmentDay}` }).click();
  await captureScreen(page, 'booking-area-agenda');
  await openTab(page, t('booking.professionalArea.tasksWithCount', { total: 3 }));
  await captureWhenVisible(page, t('booking.professionalArea.tasks.pending'), 'area-tasks');
  await pressButton(page, t('booking.professionalArea.appointment.viewAnalysis'));
  await captureWhenVisible(page, t('terms.metric.texture'), 'area-shared-analysis');
  await pressButton(page, t('common.close'));
  await captureWhenVisible(page, t('booking.professionalArea.review.confirm'), 'area-review');
});
