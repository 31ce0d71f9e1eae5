import type * as source from '../pt-BR/bookingAppointments';
import type { Translation } from '../translation';

export const form: Translation<typeof source.form> = {
  title: 'Book a visit',
  changeSlot: 'Change time',
  fee: '{{fee}} without a plan',
  name: 'Name of the person attending',
  nameRequired: 'Enter the name.',
  note: 'Note (optional)',
  notePlaceholder: 'What would you like to talk about?',
  shareAnalysis:
    'Share my analysis of {{date}} with this professional. Access ends if the visit is cancelled or declined.',
  privacy: 'The professional will see your name, phone number and note.',
  offline: 'Booking needs a connection. What you wrote stays here.',
  confirm: 'Confirm request',
  pendingTitle: 'Request *sent*',
  pendingMessage: 'The slot is held for you. We will text you when there is an answer.',
  firstRequestStands:
    'Your first request had already arrived, with the details below. What you changed afterwards has not been sent.',
  applyChanges: 'Send my changes',
  done: 'Done',
};

export const approval: Translation<typeof source.approval> = {
  privacy:
    'The professional will see your name, age and note, and your guardian’s name and phone in place of yours.',
  required:
    'Your guardian approves the request before the professional gets it, without seeing your note.',
  notified: 'Your guardian is told of this request, without seeing your note.',
  submit: 'Ask for approval',
  sentTitle: 'Just the *approval* left',
  sentMessage: 'Your guardian replies in Family, in the app. We will text you.',
  heldUntil: 'The slot is held until {{when}}.',
  replaces: 'Until the approval, the one on {{when}} stands.',
  neverSent: 'This request never reached the professional.',
  cancelMessage: 'The slot ({{when}}) is released. {{name}} never got the request.',
  cancelled: 'Request cancelled.',
  rescheduleHint:
    'Your guardian approves the change first. Until then, your current slot stays yours.',
  rescheduleRequested: 'The change to {{when}} went to your guardian.',
  sharingRequired: 'Sharing more needs your guardian’s approval. Stopping does not.',
  sharingNotified: 'Your guardian is told when you share.',
  sharingAwaited: 'Awaiting your guardian',
  sharingRequested: 'Request sent to your guardian.',
};

export const appointments: Translation<typeof source.appointments> = {
  title: 'My appointments',
  next: 'Next appointment',
  period: { upcoming: 'Upcoming', past: 'Past' },
  status: {
    awaiting_guardian: 'Awaiting guardian',
    pending: 'Awaiting confirmation',
    confirmed: 'Confirmed',
    declined: 'Declined',
    cancelled: 'Cancelled',
    completed: 'Completed',
    no_show: 'Did not attend',
  },
  empty: {
    upcoming: {
      title: 'Nothing *booked*',
      message: 'Find a professional near you and ask for a time.',
    },
    past: {
      title: 'No *history* yet',
      message: 'After each visit, it appears here for you to review.',
    },
  },
  findProfessional: 'Find a professional',
  addToCalendar: 'Add to calendar',
  reminder: 'SMS reminder the day before',
  calendarFailed: 'The calendar could not be opened.',
  professionalRetired: 'No longer on Viço',
  bookAgain: 'Book again',
  cancel: 'Cancel',
  cancelTitle: 'Cancel this appointment?',
  cancelMessage: 'The appointment ({{when}}) is removed, and {{name}} gets a text message.',
  cancelConfirm: 'Cancel appointment',
  cancelled: 'Appointment with {{name}} cancelled.',
};

export const reschedule: Translation<typeof source.reschedule> = {
  action: 'Reschedule',
  title: 'Reschedule',
  currentSlot: 'Current time',
  newSlot: 'New time',
  hint: 'Rescheduling gives up your current time. The new one is held until the professional confirms it.',
  slotTaken: 'That time is no longer available. Your current time is still yours.',
  requested: 'New time requested from {{name}}: {{when}}.',
};

export const sharing: Translation<typeof source.sharing> = {
  title: 'What to share',
  message: 'You decide what {{name}} can see, and you can stop sharing at any time.',
  share: 'Share analysis',
  shared: 'Analysis shared',
  analysis:
    'My skin analysis, with type and tone. Access ends if the visit is cancelled or declined.',
  context:
    'Include my age, progress, current routine and sensitivities, until 7 days after the visit.',
  level: {
    none: 'Helps to prepare the visit',
    analysis: 'Only the analysis',
    context: 'With age, progress, routine and sensitivities',
  },
  save: 'Save',
  stop: 'Stop sharing',
  saved: {
    none: '{{name}} has no access to your analysis.',
    analysis: '{{name}} can see only your analysis.',
    context: '{{name}} can see your analysis and routine.',
  },
};

export const review: Translation<typeof source.review> = {
  write: 'Review',
  title: 'How was your *visit*?',
  starsLabel: 'Your rating',
  starsRequired: 'Choose 1 to 5 stars.',
  starNames: {
    poor: 'Poor',
    fair: 'Fair',
    good: 'Good',
    veryGood: 'Very good',
    excellent: 'Excellent',
  },
  text: 'Your comment (optional)',
  textPlaceholder: 'Say how it went, without personal or health details.',
  attestation:
    'By sending this, you confirm that you attended. The professional confirms the visit without seeing your rating or text, and the review is then published without your name.',
  submit: 'Send review',
  submitted: 'Review sent. It appears once the visit is confirmed.',
  status: {
    pending: 'Review awaiting confirmation',
    published: 'Review published',
    rejected: 'Visit not confirmed: review not published',
    removed: 'Review removed for breaking the terms of use',
  },
};
