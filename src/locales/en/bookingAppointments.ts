import type * as source from '../pt-BR/bookingAppointments';
import type { Translation } from '../translation';

export const form: Translation<typeof source.form> = {
  title: 'Book a visit',
  changeSlot: 'Change time',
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
  done: 'Done',
};

export const appointments: Translation<typeof source.appointments> = {
  title: 'My appointments',
  next: 'Next appointment',
  period: { upcoming: 'Upcoming', past: 'Past' },
  status: {
    pending: 'Awaiting confirmation',
    confirmed: 'Confirmed',
    declined: 'Declined',
    cancelled: 'Cancelled',
    completed: 'Completed',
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
  analysisShared: 'Analysis shared',
  professionalRetired: 'No longer on Viço',
  viewProfile: 'View profile',
  bookAgain: 'Book again',
  cancel: 'Cancel',
  cancelTitle: 'Cancel this appointment?',
  cancelMessage: 'The slot ({{when}}) becomes free again, and {{name}} gets a text message.',
  cancelConfirm: 'Cancel appointment',
  cancelled: 'Appointment cancelled.',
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
  },
};
