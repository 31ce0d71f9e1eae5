import { createAnalysis, createUser, logInAs } from '../support/api';
import { failApi, openApp, openTab } from '../support/app';
import {
  addSlot,
  bookSlot,
  createProfessional,
  createStartedAppointment,
  setAppointmentStatus,
  setDevicePosition,
} from '../support/booking';
import { captureScreen } from '../support/capture';
import {
  captureRequestStates,
  captureWhenVisible,
  pressLastButton,
} from '../support/captureBooking';
import { submitAndDisconnect } from '../support/faults';
import { expect, test } from '../support/fixtures';

test('search and detail', async ({ page, t }) => {
  await openApp(page, await createUser({ profile: { city: null, climate: 'humid' } }));
  await openTab(page, t('common.tabs.Professionals'));
  await captureWhenVisible(page, t('booking.location.promptMessage'), 'search-no-city');

  const chooseCity = async (city: string) => {
    await pressLastButton(page, t('booking.location.change'));
    await pressLastButton(page, city);
  };
  await pressLastButton(page, t('booking.location.chooseCity'));
  await pressLastButton(page, new RegExp(t('booking.location.useDevice')));
  await captureWhenVisible(page, t('booking.location.denied'), 'location-denied');
  let restoreApi = await failApi(page, 'pending', '/professionals');
  await pressLastButton(page, 'Natal, RN');
  await captureScreen(page, 'booking-search-loading');
  await restoreApi();
  for (const failure of ['error', 'offline'] as const) {
    await pressLastButton(page, t('booking.location.change'));
    await expect(page.getByText('Belém, PA')).toBeVisible();
    restoreApi = await failApi(page, failure, '/professionals');
    await pressLastButton(page, 'Belém, PA');
    await captureWhenVisible(page, t('common.retry'), `search-${failure}`);
    await restoreApi();
  }

  await chooseCity('Boa Vista, RR');
  await expect(page.getByText(/50\skm/)).toBeVisible();
  const listButton = page.getByRole('button', { name: t('booking.search.view.list'), exact: true });
  if (await listButton.isVisible()) await listButton.click();
  await captureWhenVisible(page, /50\skm/, 'search-nobody-nearby');
  await chooseCity('Recife, PE');
  await captureWhenVisible(page, 'Dra. Helena Exemplo', 'search-list');
  await pressLastButton(page, t('booking.search.view.map'));
  await captureWhenVisible(page, /RQE/, 'search-map');
  await pressLastButton(page, 'Zoom in');
  await captureWhenVisible(page, t('booking.search.searchArea'), 'search-map-moved');
  await pressLastButton(page, t('booking.search.searchArea'));
  await captureWhenVisible(page, t('booking.search.inArea'), 'search-map-area');
  await pressLastButton(page, t('booking.search.clearArea'));
  await pressLastButton(page, new RegExp(`^${t('booking.search.healthPlan')}`));
  await captureWhenVisible(page, 'Prevent Senior', 'search-health-plans');
  await page.getByRole('radio', { name: 'Cassi' }).click();

  await pressLastButton(page, t('booking.search.view.list'));
  await pressLastButton(page, /^Dra\. Helena Exemplo.*RQE/);
  await expect(page.getByText(t('booking.detail.earliestSlot'))).toBeVisible();
  await captureScreen(page, 'booking-detail');
  await captureWhenVisible(page, t('booking.practice.call'), 'detail-practice');
  await pressLastButton(page, new RegExp(t('booking.slots.openCalendar', { month: '' })));
  await captureWhenVisible(page, t('booking.slots.calendarTitle'), 'detail-calendar');
  await pressLastButton(page, t('common.close'));
  await captureWhenVisible(page, t('common.showMore'), 'detail-reviews');
  await pressLastButton(page, t('common.back'));

  await pressLastButton(page, new RegExp(t('booking.search.specialtyTitle')));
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
  await pressLastButton(page, t('booking.appointments.findProfessional'));

  const detailPath = `/professionals/${professional.professionalId}`;
  await captureRequestStates(page, t, detailPath, 'detail', /^Dra\. Clara Exemplo.*Aldeota · 0.1/);
  await captureWhenVisible(page, t('booking.detail.noReviews'), 'detail-no-reviews');
  await page.getByRole('radio', { name: '09:30' }).click();
  await pressLastButton(page, t('booking.detail.book'));
  await pressLastButton(page, t('booking.form.confirm'));
  await captureWhenVisible(page, t('booking.form.nameRequired'), 'form-invalid');
  await page.getByLabel(t('booking.form.name')).fill('Ana Modelo');
  await page.getByLabel(t('booking.form.note')).fill('Quero rever minha rotina da noite.');
  await page.getByRole('checkbox').last().click();
  await page.getByRole('checkbox', { name: t('booking.sharing.context') }).click();
  await captureScreen(page, 'booking-form');
  await pressLastButton(page, t('common.back'));
  await captureWhenVisible(page, t('common.discard.title'), 'form-discard');
  await pressLastButton(page, t('common.discard.cancel'));

  await page.context().setOffline(true);
  await captureWhenVisible(page, t('booking.form.offline'), 'form-offline');
  await page.context().setOffline(false);
  await expect(page.getByText(t('booking.form.offline'))).toBeHidden();
  await bookSlot(await createUser(), contestedSlotId);
  await pressLastButton(page, t('booking.form.confirm'));
  await captureWhenVisible(page, t('booking.errors.slot_unavailable'), 'form-slot-lost');

  for (const time of ['16:00', '17:00']) {
    const appointmentId = await createStartedAppointment(professional, patient, time);
    await setAppointmentStatus(professional, appointmentId, 'completed');
  }
  await page.getByRole('radio', { name: '14:00' }).click();
  await pressLastButton(page, t('booking.form.confirm'));
  await captureWhenVisible(page, t('booking.form.pendingMessage'), 'form-pending');
  await pressLastButton(page, t('booking.appointments.title'));
  await captureWhenVisible(page, t('booking.sharing.shared'), 'appointments-upcoming');
  await pressLastButton(page, t('booking.appointments.cancel'));
  await captureWhenVisible(page, t('booking.appointments.cancelTitle'), 'appointments-cancel');
  await pressLastButton(page, t('booking.appointments.cancelConfirm'));
  await expect(
    page.getByText(t('booking.appointments.cancelled', { name: professional.name })),
  ).toBeVisible();

  await openTab(page, t('booking.appointments.period.past'));
  await pressLastButton(page, t('booking.review.write'));
  await page.getByRole('radio', { name: t('booking.detail.stars', { count: 4 }) }).click();
  await page.getByLabel(t('booking.review.text')).fill('Explicou tudo com calma.');
  await captureScreen(page, 'booking-review');
  await pressLastButton(page, t('booking.review.submit'));
  await captureWhenVisible(page, t('booking.review.status.pending'), 'appointments-past');
});

test('a confirmed appointment', async ({ page, t }) => {
  await openApp(page, await logInAs('adultWithHistory'));
  await openTab(page, t('common.tabs.Professionals'));
  await pressLastButton(page, t('booking.appointments.title'));
  await captureWhenVisible(page, t('booking.appointments.addToCalendar'), 'appointments-confirmed');
  await pressLastButton(page, new RegExp(t('booking.sharing.shared')));
  await captureWhenVisible(page, t('booking.sharing.title'), 'appointments-sharing');
  await pressLastButton(page, t('common.close'));

  await pressLastButton(page, t('booking.reschedule.action'));
  await page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await captureScreen(page, 'booking-reschedule');
  const failWith = (statusCode: number, errorCode: string) => ({
    status: statusCode,
    json: { statusCode, errorCode },
  });
  await page.route('**/slot', (route) => route.fulfill(failWith(409, 'slot_unavailable')));
  await pressLastButton(page, t('booking.reschedule.action'));
  await captureWhenVisible(page, t('booking.reschedule.slotTaken'), 'reschedule-taken');

  await pressLastButton(page, t('common.back'));
  await page.route(/\/professionals\/[\w-]+$/, (route) =>
    route.fulfill(failWith(404, 'not_found')),
  );
  await pressLastButton(page, /^.*Dra\. Helena Exemplo.*/);
  await captureWhenVisible(page, t('booking.appointments.findProfessional'), 'detail-retired');
});

test('a booking whose response is lost', async ({ page, t }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  await addSlot(professional, '09:30');
  await setDevicePosition(page, professional.position);
  await openApp(page, patient);
  await openTab(page, t('common.tabs.Professionals'));
  await page
    .getByRole('button', { name: /09:30.*Clara/ })
    .first()
    .click();
  await page.getByLabel(t('booking.form.name')).fill('Ana Modelo');

  const reconnect = await submitAndDisconnect(page, 'POST /appointments', () =>
    pressLastButton(page, t('booking.form.confirm')),
  );
  await captureWhenVisible(page, t('common.write.unconfirmed'), 'form-unconfirmed');
  await page.getByLabel(t('booking.form.note')).fill('Esqueci de dizer: uso ácido.');
  await reconnect();
  await captureWhenVisible(page, t('booking.form.applyChanges'), 'form-first-request');
});
