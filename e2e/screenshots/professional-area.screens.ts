import { callApi, createUser, logInAs } from '../support/api';
import { openApp, openTab } from '../support/app';
import {
  addSlot,
  bookSlot,
  createProfessional,
  createStartedAppointment,
  setAppointmentStatus,
} from '../support/booking';
import { captureScreen } from '../support/capture';
import {
  captureRequestStates,
  captureWhenVisible,
  pressLastButton,
} from '../support/captureBooking';
import { expect, test } from '../support/fixtures';

test('a working week', async ({ page, t }) => {
  const tArea = (key: string, options = {}) => t(`booking.professionalArea.${key}`, options);
  const pressTaskCount = () =>
    pressLastButton(page, new RegExp(tArea('tasks.count', { count: 5 }).replace('5', '\\d+')));
  await openApp(page, await logInAs('professional'));
  await captureWhenVisible(page, tArea('today.overline'), 'area-home');
  await pressLastButton(page, tArea('today.openAgenda'));
  await captureScreen(page, 'booking-area-day');
  await pressLastButton(page, tArea('agenda.nextWeek'));
  await captureScreen(page, 'booking-area-next-day');
  await pressLastButton(page, /^\d\d:\d\d – /);
  await page
    .getByRole('checkbox', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await captureScreen(page, 'booking-area-free-slots');
  await pressLastButton(page, t('common.close'));
  await openTab(page, tArea('agenda.view.week'));
  await captureScreen(page, 'booking-area-week');

  await pressLastButton(page, tArea('block.title'));
  await captureWhenVisible(page, tArea('block.submit', { count: 1 }), 'area-block');
  await openTab(page, tArea('block.mode.clear'));
  await captureScreen(page, 'booking-area-clear');
  await pressLastButton(page, t('common.back'));

  await pressLastButton(page, tArea('slots.title'));
  for (const index of [-7, -4]) await page.getByRole('checkbox').nth(index).click();
  await page.getByLabel(tArea('slots.startTime'), { exact: true }).fill('1115');
  await page.getByLabel(tArea('slots.endTime'), { exact: true }).fill('1345');
  await captureScreen(page, 'booking-area-add-weekly');
  await pressLastButton(page, tArea('slots.preview'));
  await captureWhenVisible(page, '11:45', 'area-add-preview');
  await pressLastButton(page, tArea('slots.edit'));
  await openTab(page, tArea('slots.mode.single'));
  await page.getByLabel(tArea('slots.time'), { exact: true }).fill('2');
  await pressLastButton(page, tArea('slots.submit'));
  await captureWhenVisible(page, tArea('slots.invalidTime'), 'area-add-single-invalid');
  await pressLastButton(page, t('common.back'));

  await pressLastButton(page, tArea('agenda.nextWeek'));
  await page
    .getByRole('button', { name: new RegExp(`: ${tArea('agenda.blocked')}`) })
    .first()
    .click();
  await captureWhenVisible(page, tArea('block.unblockDay'), 'area-blocked-day');

  await pressLastButton(page, tArea('practice.open'));
  await captureScreen(page, 'booking-area-practice');
  await captureWhenVisible(page, tArea('practice.healthPlans.other'), 'area-practice-plans');
  await captureWhenVisible(page, tArea('practice.focusAreas.other'), 'area-practice-about');
  await pressLastButton(page, t('common.back'));

  await pressTaskCount();
  await captureWhenVisible(page, tArea('tasks.kinds.pending'), 'area-tasks');
  await pressLastButton(page, new RegExp(t('booking.sharing.shared')));
  await expect(page.getByText(tArea('analysis.age'), { exact: true })).toBeAttached();
  await captureScreen(page, 'booking-area-appointment');
  await captureWhenVisible(page, t('terms.concern.redness'), 'area-shared-scores');
  await captureWhenVisible(page, t('terms.category.sunscreen'), 'area-shared-routine');
});

test('a new professional', async ({ page, t }) => {
  const tArea = (key: string, options = {}) => t(`booking.professionalArea.${key}`, options);
  const [professional, patient] = [await createProfessional(), await createUser()];
  await openApp(page, professional);
  await captureWhenVisible(page, tArea('today.overline'), 'area-home-empty');
  await pressLastButton(page, tArea('today.openAgenda'));
  await captureWhenVisible(page, tArea('agenda.empty'), 'area-empty');

  await bookSlot(patient, await addSlot(professional, '09:30'));
  await bookSlot(patient, await addSlot(professional, '10:00'), { patientName: 'Bruno Modelo' });
  await createStartedAppointment(professional, patient, '16:00');
  const appointmentId = await createStartedAppointment(professional, patient, '17:00');
  await setAppointmentStatus(professional, appointmentId, 'completed');
  await callApi('POST /reviews', { user: patient, body: { appointmentId, stars: 5 } });
  await pressLastButton(page, t('common.back'));

  await captureRequestStates(
    page,
    t,
    '/me/listing/pending',
    'area-tasks',
    tArea('tasks.count', { count: 4 }),
  );
  await page
    .getByRole('button', { name: tArea('outcomes.confirmed.action'), exact: true })
    .first()
    .click();
  await captureWhenVisible(
    page,
    new RegExp(`^${tArea('outcomes.confirmed.label')}$`),
    'area-tasks-answered',
  );
  await pressLastButton(page, tArea('outcomes.no_show.action'));
  await captureWhenVisible(page, tArea('outcomes.no_show.question'), 'area-no-show');
  await pressLastButton(page, tArea('outcomes.no_show.confirm'));
  await captureWhenVisible(page, tArea('outcomes.published.action'), 'area-review');
});
