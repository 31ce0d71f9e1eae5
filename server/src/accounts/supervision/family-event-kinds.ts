/** News to nobody, because the guardian's list of open requests already shows them. */
const REQUEST_KINDS = ['booking_requested', 'reschedule_requested', 'sharing_requested'] as const;

const KINDS_BY_AUDIENCE = {
  guardian: ['appointment_booked', 'appointment_rescheduled', 'analysis_shared'],
  minor: [
    'request_approved',
    'request_declined',
    'request_expired',
    'sharing_approved',
    'sharing_declined',
    'store_links_allowed',
    'store_links_blocked',
    'time_limit_set',
    'time_limit_removed',
    'analysis_allowed',
    'analysis_blocked',
    'data_exported',
    'link_started',
    'invitation_declined',
    'guardian_left',
  ],
} as const;

export const FAMILY_EVENT_KINDS = [
  ...REQUEST_KINDS,
  ...KINDS_BY_AUDIENCE.guardian,
  ...KINDS_BY_AUDIENCE.minor,
] as const;
export type FamilyEventKind = (typeof FAMILY_EVENT_KINDS)[number];

export type Audience = keyof typeof KINDS_BY_AUDIENCE;

/** The kinds that are news to `audience`, because the other party or the server caused them. */
export function listAudienceKinds(audience: Audience): FamilyEventKind[] {
  return [...KINDS_BY_AUDIENCE[audience]];
}
