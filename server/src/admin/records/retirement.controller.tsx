import { Get, Param, Post } from '@nestjs/common';
import { getStoreRow } from '../../catalog/catalog.queries.js';
import { isOfferRestorable } from '../../catalog/retirement.js';
import { Database } from '../../database/database.js';
import { RECORD_LISTS } from '../../operations/lists/lists.js';
import { offersList } from '../../operations/lists/offers.list.js';
import type { ListName } from '../../operations/lists/record-list.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import { getRecordPath } from '../http/paths.js';
import { Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { ConfirmPage } from '../ui/confirm-page.js';
import { TaskRunner } from '../worker/task-runner.service.js';
import { getRecord } from './get-record.js';
import { ListNameParam } from './list-name.param.js';
import { LIST_TEXTS } from './list-texts.js';

@StaffController('lists/:list/:id', 'operator')
export class RetirementController {
  constructor(
    private readonly database: Database,
    private readonly tasks: TaskRunner,
  ) {}

  @Get('retire')
  showConfirmation(@ListNameParam() listName: ListName, @Param('id') id: string): PageResult {
    const list = RECORD_LISTS[listName];
    const record = getRecord(this.database, list, id);
    const recordPath = getRecordPath(listName, id);
    if (list.isRetired(record)) return redirectTo(recordPath);
    const { retireTitle, retireEffects } = LIST_TEXTS[listName];
    return (
      <ConfirmPage
        title={retireTitle}
        subject={list.toSubject(this.database, record).label}
        effects={retireEffects}
        confirmLabel="Retirar do app"
        backPath={recordPath}
      />
    );
  }

  @Post('retire')
  retireRecord(
    @ListNameParam() listName: ListName,
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { submission }: PostedForm,
  ): Promise<PageResult> {
    getRecord(this.database, RECORD_LISTS[listName], id);
    return this.tasks.run('changeRetirement', submission, {
      listName,
      id,
      isRetired: true,
      actorId: member.id,
    });
  }

  @Post('restore')
  async restoreRecord(
    @ListNameParam() listName: ListName,
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { submission }: PostedForm,
  ): Promise<PageResult> {
    getRecord(this.database, RECORD_LISTS[listName], id);
    // The offer's page explains why it cannot return.
    if (listName === 'offers' && !this.isOfferRestorable(id))
      return redirectTo(getRecordPath(listName, id));
    return this.tasks.run('changeRetirement', submission, {
      listName,
      id,
      isRetired: false,
      actorId: member.id,
    });
  }

  private isOfferRestorable(id: string): boolean {
    const offer = getRecord(this.database, offersList, id);
    return isOfferRestorable(offer, getStoreRow(this.database, offer.storeId));
  }
}
