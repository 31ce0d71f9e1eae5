import { Get, Query, StreamableFile } from '@nestjs/common';
import { z } from 'zod';
import { findStoreRow } from '../../catalog/catalog.queries.js';
import { getServerDate } from '../../common/dates/server-date.js';
import { Database } from '../../database/database.js';
import { LIST_VIEWS, type ListName } from '../../operations/lists/record-list.js';
import type { PageResult } from '../http/page-result.js';
import {
  optionalIdSchema,
  pageNumberSchema,
  searchTextSchema,
  toRowRange,
} from '../http/paging.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { TaskRunner } from '../worker/task-runner.service.js';
import { ListNameParam } from './list-name.param.js';
import { loadListContent } from './list-tables.js';
import { LIST_TEXTS } from './list-texts.js';
import { ListPage } from './list.page.js';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const listQuerySchema = z.object({
  view: z.enum(LIST_VIEWS).catch('active'),
  query: searchTextSchema,
  storeId: optionalIdSchema,
  page: pageNumberSchema,
});
type ListQuery = z.infer<typeof listQuerySchema>;

@StaffController('lists/:list', 'operator')
export class ListsController {
  constructor(
    private readonly database: Database,
    private readonly tasks: TaskRunner,
  ) {}

  @Get()
  async showList(
    @ListNameParam() listName: ListName,
    @Query({ schema: listQuerySchema }) { page, ...filter }: ListQuery,
  ): Promise<PageResult> {
    const content = await loadListContent(this.tasks, listName, filter, toRowRange(page));
    const store = filter.storeId ? findStoreRow(this.database, filter.storeId) : undefined;
    return (
      <ListPage
        listName={listName}
        filter={filter}
        pageNumber={page}
        storeName={store?.name}
        {...content}
      />
    );
  }

  @Get('download')
  async downloadList(
    @ListNameParam() listName: ListName,
    @Query({ schema: listQuerySchema }) filter: ListQuery,
  ): Promise<PageResult> {
    const { title, plural } = LIST_TEXTS[listName];
    const bytes = await this.tasks.run('exportList', listName, filter, title);
    const disposition = `attachment; filename="vico-${plural}-${getServerDate()}.xlsx"`;
    return new StreamableFile(bytes, { type: XLSX_TYPE, disposition });
  }
}
