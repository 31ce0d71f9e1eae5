import { and, count, desc, eq, gt, gte, inArray, lt, ne, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { iteratePages } from '../../database/iterate-pages.js';
import { type Audience, type FamilyEventKind, listAudienceKinds } from './family-event-kinds.js';
import { type FamilyEventRow, familyEvents, type NewFamilyEvent } from './family-events.tables.js';

const RECENT_EVENT_COUNT = 20;

const isOfMinor = (minorId: string) => eq(familyEvents.userId, minorId);

/** Newest first, and none from before `since`. */
export function listRecentEvents({ orm }: Database, minorId: string, since = '') {
  return orm
    .select()
    .from(familyEvents)
    .where(and(isOfMinor(minorId), gte(familyEvents.createdAt, since)))
    .orderBy(desc(familyEvents.createdAt), desc(sql`rowid`))
    .limit(RECENT_EVENT_COUNT)
    .all();
}

export function iterateEvents({ orm }: Database, minorId: string) {
  return iteratePages<FamilyEventRow>((lastRow, rowCount) =>
    orm
      .select()
      .from(familyEvents)
      .where(and(isOfMinor(minorId), gt(familyEvents.id, lastRow?.id ?? '')))
      .orderBy(familyEvents.id)
      .limit(rowCount)
      .all(),
  );
}

export function findLastExportTime({ orm }: Database, minorId: string): string | undefined {
  return orm
    .select({ createdAt: familyEvents.createdAt })
    .from(familyEvents)
    .where(and(isOfMinor(minorId), eq(familyEvents.kind, 'data_exported')))
    .orderBy(desc(familyEvents.createdAt))
    .get()?.createdAt;
}

export function countEventsSince(
  { orm }: Database,
  minorId: string,
  kind: FamilyEventKind,
  since: string,
): number {
  const isCounted = and(eq(familyEvents.kind, kind), gt(familyEvents.createdAt, since));
  const rows = orm.select({ count: count() }).from(familyEvents);
  return rows.where(and(isOfMinor(minorId), isCounted)).get()?.count ?? 0;
}

export function insertEvent({ orm }: Database, row: NewFamilyEvent): void {
  orm.insert(familyEvents).values(row).run();
}

export function markEventsSeen(
  { orm }: Database,
  minorId: string,
  audience: Audience,
  ids: string[],
): void {
  const isNews = inArray(familyEvents.kind, listAudienceKinds(audience));
  orm
    .update(familyEvents)
    .set({ isSeen: true })
    .where(and(isOfMinor(minorId), isNews, inArray(familyEvents.id, ids)))
    .run();
}

export function deleteEvents({ orm }: Database, minorId: string): void {
  orm.delete(familyEvents).where(isOfMinor(minorId)).run();
}

/** An export stays on record until the minor turns 18. */
export function deleteEventsBefore({ orm }: Database, time: string, rowCount: number): void {
  orm
    .delete(familyEvents)
    .where(and(lt(familyEvents.createdAt, time), ne(familyEvents.kind, 'data_exported')))
    .limit(rowCount)
    .run();
}
