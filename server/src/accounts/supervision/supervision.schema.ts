import { z } from 'zod';
import { type Audience, FAMILY_EVENT_KINDS, listAudienceKinds } from './family-event-kinds.js';
import type { FamilyEventRow } from './family-events.tables.js';

const MAX_REPORTED_MINUTE_COUNT = 1440;
const MAX_SEEN_EVENT_COUNT = 100;

export const controlsSchema = z
  .object({
    needsApproval: z
      .boolean()
      .describe('Under 16: the guardian approves bookings and sharing, and holds the data rights.'),
    areStoreLinksAllowed: z.boolean(),
    dailyLimitMinutes: z.int().nullable(),
    isAnalysisAllowed: z.boolean().describe('false after the guardian withdrew the consent.'),
  })
  .meta({ id: 'Controls' });

export const usageDaySchema = z
  .object({ date: z.iso.date().describe("In the minor's time zone."), minuteCount: z.int() })
  .meta({ id: 'UsageDay' });
export type UsageDay = z.infer<typeof usageDaySchema>;

export const familyEventSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(FAMILY_EVENT_KINDS),
    professionalName: z.string().nullable(),
    minuteCount: z.int().nullable(),
    isNew: z.boolean().describe('It is meant for the reader, who has not marked it as seen.'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'FamilyEvent' });

export function toFamilyEvent(row: FamilyEventRow, reader: Audience) {
  return { ...row, isNew: !row.isSeen && listAudienceKinds(reader).includes(row.kind) };
}

export const supervisionSchema = z
  .object({
    linkStatus: z
      .enum(['linked', 'offered', 'none'])
      .describe("offered: the guardian's code or an invitation awaits the guardian's account."),
    controls: controlsSchema,
    usage: z.array(usageDaySchema).describe('The last 7 days, earliest first.'),
    epochMinutesToday: z.array(z.int()).describe('The minutes that count towards the limit.'),
    lastExportAt: z.iso.datetime().nullable().describe('By a guardian.'),
    events: z.array(familyEventSchema).describe('The 20 newest.'),
  })
  .meta({ id: 'Supervision' });
export type Supervision = z.infer<typeof supervisionSchema>;

export const usageReportSchema = z
  .object({
    epochMinutes: z
      .array(z.int())
      .max(MAX_REPORTED_MINUTE_COUNT)
      .describe('The minutes since the Unix epoch in which the app was open. Repeats count once.'),
  })
  .meta({ id: 'UsageReport' });
export type UsageReport = z.infer<typeof usageReportSchema>;

export const seenEventsSchema = z
  .object({ ids: z.array(z.uuid()).max(MAX_SEEN_EVENT_COUNT) })
  .meta({ id: 'SeenEvents' });
export type SeenEvents = z.infer<typeof seenEventsSchema>;
