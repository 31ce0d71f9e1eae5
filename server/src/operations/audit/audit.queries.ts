import { count, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { createPlaceholders } from '../../database/prepare-upsert.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import type { RowRange } from '../search.queries.js';
import { staff } from '../staff/staff.tables.js';
import type { ActorId, AuditSubject, AuditTopic } from './audit.js';
import { auditEntries, auditSubjects } from './audit.tables.js';

type NewEntry = Omit<typeof auditEntries.$inferInsert, 'staffId' | 'createdAt'>;

const ENTRY_COLUMNS = { ...getTableColumns(auditEntries), staffName: staff.name };

const NO_PERSON = { changes: [], note: null, userId: null, professionalId: null };

const getSubjectInsert = definePreparedQuery((orm) =>
  orm.insert(auditSubjects).values(createPlaceholders(auditSubjects)).prepare(),
);

/** Call it in the transaction of the change. */
export function recordAudit(
  database: Database,
  actorId: ActorId,
  entry: NewEntry,
  subjects: AuditSubject[],
): void {
  const { id: entryId } = database.orm
    .insert(auditEntries)
    .values({ ...entry, staffId: actorId })
    .returning({ id: auditEntries.id })
    .get();
  const insertSubject = getSubjectInsert(database);
  for (const subject of subjects)
    insertSubject.run({ ...NO_PERSON, ...subject, id: null, entryId });
}

function selectEntries({ orm }: Database) {
  return orm
    .select(ENTRY_COLUMNS)
    .from(auditEntries)
    .leftJoin(staff, eq(staff.id, auditEntries.staffId));
}

export function findAuditEntry(database: Database, id: string) {
  return selectEntries(database).where(eq(auditEntries.id, id)).get();
}

export type AuditEntry = NonNullable<ReturnType<typeof findAuditEntry>>;

export function listEntrySubjects({ orm }: Database, entryId: string, { offset, limit }: RowRange) {
  const isOfEntry = eq(auditSubjects.entryId, entryId);
  const query = orm.select().from(auditSubjects).where(isOfEntry).orderBy(auditSubjects.id);
  return {
    items: query.limit(limit).offset(offset).all(),
    totalCount:
      orm.select({ count: count() }).from(auditSubjects).where(isOfEntry).get()?.count ?? 0,
  };
}

/** Newest first. An entry that is not an import has at most one subject. */
export function listAuditEntries(
  database: Database,
  topic: AuditTopic | undefined,
  range: RowRange,
) {
  const { orm } = database;
  const hasTopic = topic && eq(auditEntries.topic, topic);
  const entries = selectEntries(database)
    .where(hasTopic)
    .orderBy(desc(sql`${auditEntries}.rowid`))
    .limit(range.limit)
    .offset(range.offset)
    .all();
  const entryIds = entries.filter(({ action }) => action !== 'imported').map(({ id }) => id);
  const subjects = orm
    .select()
    .from(auditSubjects)
    .where(inArray(auditSubjects.entryId, entryIds))
    .all();
  return {
    items: entries.map((entry) => ({
      entry,
      subject: subjects.find(({ entryId }) => entryId === entry.id),
    })),
    totalCount: orm.select({ count: count() }).from(auditEntries).where(hasTopic).get()?.count ?? 0,
  };
}

function selectSubjects({ orm }: Database) {
  return orm
    .select({ entry: ENTRY_COLUMNS, subject: auditSubjects })
    .from(auditSubjects)
    .innerJoin(auditEntries, eq(auditEntries.id, auditSubjects.entryId))
    .leftJoin(staff, eq(staff.id, auditEntries.staffId));
}

/** Newest first. */
export function listRecordHistory(database: Database, recordId: string, limit: number) {
  return selectSubjects(database)
    .where(eq(auditSubjects.recordId, recordId))
    .orderBy(desc(auditSubjects.id))
    .limit(limit)
    .all();
}

export type HistoryItem = ReturnType<typeof listRecordHistory>[number];

export function listUserHistory(database: Database, userId: string): HistoryItem[] {
  return selectSubjects(database).where(eq(auditSubjects.userId, userId)).all();
}
