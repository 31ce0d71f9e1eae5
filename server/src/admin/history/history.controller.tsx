import { Get, NotFoundException, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { AUDIT_TOPICS, type AuditTopic } from '../../operations/audit/audit.js';
import {
  findAuditEntry,
  listAuditEntries,
  listEntrySubjects,
} from '../../operations/audit/audit.queries.js';
import type { PageResult } from '../http/page-result.js';
import { pageNumberSchema, toRowRange } from '../http/paging.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { findListName } from './describe-entry.js';
import { HistoryPage } from './history.page.js';
import { ImportResultPage } from './import-result.page.js';

@StaffController('history', 'operator')
export class AuditHistoryController {
  constructor(private readonly database: Database) {}

  @Get()
  showHistory(
    @Query('topic', { schema: z.enum(AUDIT_TOPICS).optional().catch(undefined) })
    topic: AuditTopic | undefined,
    @Query('page', { schema: pageNumberSchema }) pageNumber: number,
  ): PageResult {
    const entries = listAuditEntries(this.database, topic, toRowRange(pageNumber));
    return <HistoryPage topic={topic} pageNumber={pageNumber} {...entries} />;
  }

  @Get(':id')
  showImportResult(
    @Param('id') id: string,
    @Query('page', { schema: pageNumberSchema }) pageNumber: number,
  ): PageResult {
    const entry = findAuditEntry(this.database, id);
    const listName = entry && findListName(entry);
    if (!entry?.importTotals || !listName)
      throw new NotFoundException(`No import has the id ${id}.`);
    const subjects = listEntrySubjects(this.database, id, toRowRange(pageNumber));
    return (
      <ImportResultPage
        entry={entry}
        listName={listName}
        totals={entry.importTotals}
        pageNumber={pageNumber}
        {...subjects}
      />
    );
  }
}
