import { z } from 'zod';
import {
  controlsSchema,
  familyEventSchema,
  usageDaySchema,
} from '../accounts/supervision/supervision.schema.js';
import { appointmentSchema } from '../booking/appointments/appointments.schema.js';
import { professionalSchema } from '../booking/professionals/professionals.schema.js';
import { createPageSchema } from '../http/pagination.js';

const MAX_NICKNAME_LENGTH = 30;
const DAILY_LIMIT_RANGE = { min: 5, max: 720 };

/** Names its fields one by one, so that no note, review or score reaches a guardian. */
const minorAppointmentSchema = appointmentSchema
  .pick({
    id: true,
    status: true,
    startsAt: true,
    minutes: true,
    localDate: true,
    localTime: true,
    utcOffsetMinutes: true,
    previousStart: true,
    professionalName: true,
    shareAnalysis: true,
    shareContext: true,
    isWithheld: true,
    approvalRequest: true,
  })
  .extend({ professional: professionalSchema.nullable() })
  .meta({ id: 'MinorAppointment' });
export type MinorAppointment = z.infer<typeof minorAppointmentSchema>;

export const minorAppointmentPageSchema = createPageSchema(minorAppointmentSchema);

const minorSchema = z
  .object({
    id: z.uuid(),
    nickname: z.string().nullable(),
    phoneSuffix: z.string(),
    age: z.int(),
    controls: controlsSchema,
    hasAnalysisConsent: z.boolean(),
    usage: z.array(usageDaySchema).describe('The last 7 days, earliest first.'),
    requests: z.array(minorAppointmentSchema).describe('The first to expire comes first.'),
    events: z.array(familyEventSchema).describe('The 20 newest since the link started.'),
  })
  .meta({ id: 'Minor' });
export type Minor = z.infer<typeof minorSchema>;

export const familySchema = z
  .object({
    minors: z.array(minorSchema),
    invitations: z.array(
      z.object({ minorId: z.uuid(), phoneSuffix: z.string() }).meta({ id: 'Invitation' }),
    ),
    needsPhoneProof: z
      .boolean()
      .describe('A minor named this phone long after it was verified. Use POST /me/phone again.'),
  })
  .meta({ id: 'Family' });
export type Family = z.infer<typeof familySchema>;

export const minorChangesSchema = z
  .strictObject({
    nickname: z
      .string()
      .trim()
      .max(MAX_NICKNAME_LENGTH)
      .nullable()
      .describe('null or empty text clears it.'),
    areStoreLinksAllowed: z.boolean(),
    dailyLimitMinutes: z.int().min(DAILY_LIMIT_RANGE.min).max(DAILY_LIMIT_RANGE.max).nullable(),
    isAnalysisAllowed: z
      .boolean()
      .describe('Under 16 only. false withdraws the consent; true lets the minor give it again.'),
  })
  .partial()
  .meta({ id: 'MinorChanges' });
export type MinorChanges = z.infer<typeof minorChangesSchema>;

export const invitationAnswerSchema = z
  .object({ isAccepted: z.boolean() })
  .meta({ id: 'InvitationAnswer' });
export type InvitationAnswer = z.infer<typeof invitationAnswerSchema>;
