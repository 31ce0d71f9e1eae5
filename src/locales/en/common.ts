import type { common as source } from '../pt-BR/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  back: 'Back',
  close: 'Close',
  dismissSheet: 'Dismiss panel',
  cancel: 'Cancel',
  pair: '{{first}} and {{last}}',
  continue: 'Continue',
  stepProgress: '{{number}} of {{total}}',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  clearSearch: 'Clear search',
  openProfile: 'Open profile',
  openSettings: 'Open settings',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  offlineBanner: 'No connection to Viço. Showing what was already saved.',
  offlineTitle: 'No *connection*',
  outageTitle: 'We’re *down* for now',
  connection: {
    banner: {
      no_network: 'No internet. Showing what was already saved.',
      outage: 'Viço is down. Showing what was already saved.',
    },
    error: {
      no_network: 'This needs a connection. Check your internet and try again.',
      outage: 'Viço is down, and your internet is not the problem. Try again in a moment.',
    },
  },
  write: {
    unconfirmed:
      'The connection to Viço dropped, and we don’t know yet if this went through. We’ll check once it’s back, without repeating anything.',
    confirmedLater: 'Your earlier request went through, with the details it had then.',
    failedLater: 'The connection is back, but your last request wasn’t saved. Try again.',
    cancelledTooLate: 'Too late to cancel: it had already finished and is saved.',
    errors: {
      cancelled: 'Cancelled. Nothing was saved.',
      in_progress: 'One moment: the previous request hasn’t finished.',
      earlier_write_applied:
        'Your earlier request went through, so this one wasn’t sent. Check before repeating it.',
      response_erased: 'Your earlier request went through. We’ve refreshed your data.',
      unknown:
        'We had a problem on our side and don’t know if this was saved. Check before repeating it.',
    },
  },
  errorTitle: 'This didn’t *load*',
  crashTitle: 'Something went *wrong*',
  crashBody: 'Your data is safe. Tap below to start again.',
  showMore: 'Show more',
  characterCount: '{{length}} of {{limit}} characters',
  tooLong: 'Use up to {{limit}} characters.',
  checkboxRequired: 'Tick the last item of the form to continue.',
  discard: {
    title: 'Leave without sending?',
    message: 'What you wrote will be erased.',
    confirm: 'Leave and erase',
    cancel: 'Stay here',
  },
  tabs: {
    Home: 'Home',
    Routine: 'Routine',
    Products: 'Products',
    Professionals: 'Doctors',
    Progress: 'Progress',
  },
  wait: {
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
  errors: {
    needs_connection: 'This needs a connection, and Viço didn’t respond. Try again in a moment.',
    unhealthy: 'The service is having trouble. Try again in a few minutes.',
    internal_error: 'We had a problem on our side. Try again in a moment.',
    invalid_request: 'Check the details and try again.',
    invalid_session: 'Your session has ended. Sign in again to continue.',
    guardian_required: 'Finish the guardian step to continue.',
    not_found: 'We couldn’t find what you were looking for.',
    too_many_requests: 'Too many attempts. Try again in {{wait}}.',
  },
};
