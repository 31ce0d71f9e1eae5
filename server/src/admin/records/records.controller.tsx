import { Get, Param, Post, Query } from '@nestjs/common';
import type { VNode } from 'preact';
import { getStoresByName } from '../../catalog/catalog.queries.js';
import { mapKeys } from '../../common/map-keys.js';
import { Database } from '../../database/database.js';
import { RECORD_LISTS } from '../../operations/lists/lists.js';
import { listColumns, type ListName } from '../../operations/lists/record-list.js';
import { RecordRejectedError, saveRecord } from '../../operations/lists/save-record.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import { searchTextSchema } from '../http/paging.js';
import { getRecordPath } from '../http/paths.js';
import { type FormValues, Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { applyOnce } from '../submissions/submissions.js';
import { findEditConflict, getSnapshot, keepStoredOrder } from './edit-conflict.js';
import { getRecord } from './get-record.js';
import { ListNameParam } from './list-name.param.js';
import { describeProblem } from './problem-texts.js';
import { RecordAside } from './record-aside.js';
import { NEW_RECORD_VALUES } from './record-fields.js';
import { CONFIRMED_DOUBTS_FIELD, type RecordFormState, RecordPage } from './record.page.js';

@StaffController('lists/:list', 'operator')
export class RecordsController {
  constructor(private readonly database: Database) {}

  @Get('new')
  showNewRecord(
    @ListNameParam() listName: ListName,
    @Query('sku', { schema: searchTextSchema }) sku: string,
  ): PageResult {
    return this.renderRecord(listName, undefined, {
      values: { ...NEW_RECORD_VALUES, sku },
      errors: {},
    });
  }

  @Post('new')
  createRecord(
    @ListNameParam() listName: ListName,
    @CurrentSession() session: StaffSession,
    @Posted() form: PostedForm,
  ): PageResult {
    return applyOnce(this.database, form.submission, () =>
      this.saveForm(listName, undefined, form.values, session),
    );
  }

  @Get(':id')
  showRecord(@ListNameParam() listName: ListName, @Param('id') id: string): PageResult {
    const list = RECORD_LISTS[listName];
    const record = getRecord(this.database, list, id);
    return this.renderRecord(listName, record, {
      values: list.toCells(this.database, record),
      errors: {},
    });
  }

  @Post(':id')
  updateRecord(
    @ListNameParam() listName: ListName,
    @Param('id') id: string,
    @CurrentSession() session: StaffSession,
    @Posted() { values, submission }: PostedForm,
  ): PageResult {
    const list = RECORD_LISTS[listName];
    return applyOnce(this.database, submission, () => {
      const record = getRecord(this.database, list, id);
      const snapshot = getSnapshot(this.database, list, record);
      const conflict = findEditConflict(values, snapshot);
      if (conflict) {
        const state = {
          values: conflict.mergedValues,
          errors: {},
          conflictingChanges: conflict.changes,
        };
        return this.renderRecord(listName, record, state);
      }
      // An offer stays with its product and store.
      const fixedKey = listName === 'offers' && {
        sku: snapshot.sku ?? '',
        store: snapshot.store ?? '',
      };
      return this.saveForm(
        listName,
        record,
        { ...keepStoredOrder(values, snapshot), ...fixedKey },
        session,
      );
    });
  }

  private saveForm(
    listName: ListName,
    stored: unknown,
    values: FormValues,
    { member }: StaffSession,
  ) {
    const list = RECORD_LISTS[listName];
    try {
      const id = saveRecord(this.database, list, {
        stored,
        cells: mapKeys(listColumns(list), (column) => values[column] ?? ''),
        confirmedDoubtKeys: values[CONFIRMED_DOUBTS_FIELD]?.split(' ') ?? [],
        actorId: member.id,
      });
      return redirectTo(getRecordPath(listName, id), stored ? 'saved' : 'created');
    } catch (error) {
      if (!(error instanceof RecordRejectedError)) throw error;
      const errors = Object.fromEntries(
        error.errors.map((problem) => [problem.column, describeProblem(listName, problem)]),
      );
      return this.renderRecord(listName, stored, { values, errors, doubts: error.doubts });
    }
  }

  private renderRecord(listName: ListName, record: unknown, state: RecordFormState): VNode {
    const { database } = this;
    const list = RECORD_LISTS[listName];
    const storeNames = [...getStoresByName(database)]
      .sort(([leftKey], [rightKey]) => leftKey.localeCompare(rightKey))
      .flatMap(([, { name, retiredAt }]) => (retiredAt ? [] : name));
    if (!record) return <RecordPage listName={listName} state={state} storeNames={storeNames} />;

    const { recordId: id, label: title } = list.toSubject(database, record);
    const aside = <RecordAside database={database} listName={listName} record={record} />;
    const stored = { id, title, aside, snapshot: getSnapshot(database, list, record) };
    return <RecordPage listName={listName} state={state} storeNames={storeNames} stored={stored} />;
  }
}
