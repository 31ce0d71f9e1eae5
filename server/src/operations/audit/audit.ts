export const AUDIT_TOPICS = [
  'products',
  'offers',
  'stores',
  'professionals',
  'reviews',
  'accounts',
  'clinic_codes',
  'staff',
] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

export type AuditAction =
  | 'imported'
  | 'created'
  | 'updated'
  | 'retired'
  | 'restored'
  | 'image_uploaded'
  | 'image_removed'
  | 'review_removed'
  | 'birth_date_corrected'
  | 'underage_account_deleted'
  | 'guardian_removed'
  | 'code_issued'
  | 'code_reissued'
  | 'code_revoked'
  | 'staff_created'
  | 'staff_disabled'
  | 'staff_enabled'
  | 'password_changed'
  | 'password_reset';

export const BIRTH_DATE_REASONS = ['user_typo', 'clinic_typo', 'guardian_report', 'other'] as const;
export const REVIEW_REASONS = [
  'abusive',
  'personal_data',
  'advertising',
  'off_topic',
  'other',
] as const;
export const GUARDIAN_REASONS = ['phone_lost', 'unreachable', 'wrong_person', 'other'] as const;
export type AuditReason = (
  typeof BIRTH_DATE_REASONS | typeof REVIEW_REASONS | typeof GUARDIAN_REASONS
)[number];

/** `note` may name a person, so it is deleted with that person's account. `reason` stays. */
export interface Justification {
  reason: AuditReason;
  note: string | null;
}

/** The id of the staff member who makes a change, or `null` for a command. */
export type ActorId = string | null;

export const COMMAND_ACTOR_ID: ActorId = null;

export interface FieldChange {
  column: string;
  before: string;
  after: string;
}

export interface ImportTotals {
  fileName: string | null;
  created: number;
  updated: number;
  unchanged: number;
  skipped: number;
}

export interface AuditSubject {
  recordId: string;
  label: string;
  changes?: FieldChange[];
  note?: string | null;
  /** Set one whenever another field holds that person's data. */
  userId?: string | null;
  professionalId?: string;
}
