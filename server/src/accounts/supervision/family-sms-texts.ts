import type { Language } from '../../common/language.js';

const GUARDIAN_TEXTS = {
  'pt-BR': {
    booking_requested: (teen: string) =>
      `${teen} pediu uma consulta. O pedido vence em até 24 h. Responda em Família, no app.`,
    reschedule_requested: (teen: string) =>
      `${teen} quer remarcar uma consulta. O pedido vence em até 24 h. Responda em Família, no app.`,
    sharing_requested: (teen: string) =>
      `${teen} quer compartilhar dados com um profissional. Responda em Família, no app, em até 24 h.`,
    appointment_booked: (teen: string) => `${teen} pediu uma consulta. Veja em Família, no app.`,
    appointment_rescheduled: (teen: string) =>
      `${teen} pediu para remarcar uma consulta. Veja em Família, no app.`,
    analysis_shared: (teen: string) =>
      `${teen} compartilhou dados com um profissional. Veja em Família, no app.`,
    invitation: (teen: string) =>
      `${teen} convidou você para acompanhar a conta como responsável. Entre no app com este número e abra Família.`,
    link_ended: (teen: string) => `${teen} encerrou o acompanhamento. Você não vê mais essa conta.`,
    minor_deleted: (teen: string) => `${teen} excluiu a conta que você acompanhava.`,
  },
  en: {
    booking_requested: (teen: string) =>
      `${teen} requested an appointment. It expires within 24 h. Reply in Family, in the app.`,
    reschedule_requested: (teen: string) =>
      `${teen} wants to move an appointment. It expires within 24 h. Reply in Family, in the app.`,
    sharing_requested: (teen: string) =>
      `${teen} wants to share data with a professional. Reply in Family, in the app, within 24 h.`,
    appointment_booked: (teen: string) =>
      `${teen} requested an appointment. See Family, in the app.`,
    appointment_rescheduled: (teen: string) =>
      `${teen} asked to move an appointment. See Family, in the app.`,
    analysis_shared: (teen: string) =>
      `${teen} shared data with a professional. See Family, in the app.`,
    invitation: (teen: string) =>
      `${teen} invited you to follow their account as guardian. Sign in to the app with this number and open Family.`,
    link_ended: (teen: string) => `${teen} ended your supervision of their account.`,
    minor_deleted: (teen: string) => `${teen} deleted the account that you supervised.`,
  },
};

const MINOR_TEXTS = {
  'pt-BR': {
    booking_requested:
      'seu horário fica reservado por até 24 h. O profissional só recebe o pedido depois que seu responsável aprovar, em Família, no app.',
    request_approved: 'seu responsável aprovou seu pedido. Agora falta o profissional confirmar.',
    request_declined: 'seu responsável não aprovou seu pedido de horário. Detalhes no app.',
    request_expired:
      'seu pedido venceu antes da resposta do seu responsável. Você pode pedir de novo.',
    analysis_blocked: 'seu responsável retirou a autorização para novas análises. Detalhes no app.',
    data_exported: 'seu responsável baixou uma cópia dos seus dados. Detalhes no app.',
    guardian_left:
      'seu responsável deixou de acompanhar sua conta. Abra o app e indique um responsável.',
    account_deleted: 'seu responsável excluiu sua conta e seus dados.',
  },
  en: {
    booking_requested:
      'your slot is held for up to 24 h. The professional gets the request only after your guardian approves it in Family, in the app.',
    request_approved: 'your guardian approved your request. The professional has yet to confirm.',
    request_declined: 'your guardian did not approve your request for a slot. Details in the app.',
    request_expired: 'your request expired before your guardian replied. You can ask again.',
    analysis_blocked: 'your guardian withdrew the permission for new analyses. Details in the app.',
    data_exported: 'your guardian downloaded a copy of your data. Details in the app.',
    guardian_left:
      'your guardian no longer supervises your account. Open the app and name a guardian.',
    account_deleted: 'your guardian deleted your account and your data.',
  },
};

export type GuardianTopic = keyof (typeof GUARDIAN_TEXTS)['en'];
export type MinorTopic = keyof (typeof MINOR_TEXTS)['en'];

interface FamilySmsTexts {
  /** Stands for a minor whom the guardian has given no nickname. */
  describeMinor(phoneSuffix: string): string;
  guardian: Record<GuardianTopic, (teen: string) => string>;
  minor: Record<MinorTopic, string>;
}

/** A lock screen displays these, so they name no professional, time or result, and no minor's text. */
export const FAMILY_SMS_TEXTS: Record<Language, FamilySmsTexts> = {
  'pt-BR': {
    describeMinor: (phoneSuffix) => `Adolescente (final ${phoneSuffix})`,
    guardian: GUARDIAN_TEXTS['pt-BR'],
    minor: MINOR_TEXTS['pt-BR'],
  },
  en: {
    describeMinor: (phoneSuffix) => `A teen (phone ending ${phoneSuffix})`,
    guardian: GUARDIAN_TEXTS.en,
    minor: MINOR_TEXTS.en,
  },
};
