import { randomUUID } from 'node:crypto';
import { Get, Param, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { findAuditEntry } from '../../operations/audit/audit.queries.js';
import type { ListName } from '../../operations/lists/record-list.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import { pageNumberSchema } from '../http/paging.js';
import { EMPTY_FORM, Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { AcceptsUpload } from '../http/upload.guard.js';
import { ListNameParam } from '../records/list-name.param.js';
import { PREVIEW_TABS } from './import-preview.js';
import { NO_DECISIONS } from './import-tasks.js';
import { getPreviewPath, PreviewPage } from './preview.page.js';
import { readDecisions } from './read-decisions.js';
import { StagedImportsService } from './staged-imports.service.js';
import { describeFileErrors, UploadPage } from './upload.page.js';

const previewQuerySchema = z.object({
  tab: z.enum(PREVIEW_TABS).optional().catch(undefined),
  page: pageNumberSchema,
  outdated: z.stringbool().catch(false),
});

@StaffController('imports', 'operator')
export class ImportsController {
  constructor(
    private readonly database: Database,
    private readonly imports: StagedImportsService,
  ) {}

  @Get('new/:list')
  showUploadForm(@ListNameParam() listName: ListName): PageResult {
    return <UploadPage listName={listName} state={EMPTY_FORM} />;
  }

  @Post('new/:list')
  @AcceptsUpload()
  async uploadFile(
    @ListNameParam() listName: ListName,
    @CurrentSession() { member }: StaffSession,
    @Posted() { values, file }: PostedForm,
  ): Promise<PageResult> {
    const reject = (message: string) => (
      <UploadPage listName={listName} state={{ values, errors: { file: message } }} />
    );
    if (!file) return reject('Escolha a planilha.');
    const id = randomUUID();
    const fileErrors = await this.imports.stageUpload({
      id,
      staffId: member.id,
      listName,
      fileName: file.originalname.slice(0, 120),
      bytes: file.buffer,
      isCheckedNow: listName === 'offers' && values.isCheckedNow === 'yes',
      decisions: NO_DECISIONS,
    });
    return fileErrors.length > 0
      ? reject(describeFileErrors(listName, fileErrors))
      : redirectTo(getPreviewPath(id));
  }

  @Get(':id')
  showPreview(
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Query({ schema: previewQuerySchema })
    { tab, page, outdated }: z.infer<typeof previewQuerySchema>,
  ): PageResult {
    if (findAuditEntry(this.database, id)) return this.redirectToResult(id);
    return (
      <PreviewPage
        staged={this.imports.getImport(id, member.id)}
        tab={tab}
        pageNumber={page}
        isOutdated={outdated}
      />
    );
  }

  @Post(':id/decisions')
  async saveDecisions(
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { values }: PostedForm,
  ): Promise<PageResult> {
    if (findAuditEntry(this.database, id)) return this.redirectToResult(id);
    const staged = this.imports.getImport(id, member.id);
    // A repeated request, or one from an older tab, refers to rows and values of an earlier preview.
    if (values.planHash !== staged.preview.planHash) return redirectTo(getPreviewPath(id));
    const fileErrors = await this.imports.changeDecisions(staged, readDecisions(staged, values));
    if (fileErrors.length === 0) return redirectTo(getPreviewPath(id));
    return (
      <PreviewPage
        staged={staged}
        pageNumber={1}
        sheetError={describeFileErrors(staged.upload.listName, fileErrors)}
      />
    );
  }

  @Post(':id/apply')
  async applyImport(
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { values }: PostedForm,
  ): Promise<PageResult> {
    const isApplied =
      findAuditEntry(this.database, id) ??
      (await this.imports.applyImport(
        this.imports.getImport(id, member.id),
        values.planHash ?? '',
      ));
    return isApplied
      ? this.redirectToResult(id)
      : redirectTo(`${getPreviewPath(id)}?outdated=true`);
  }

  private redirectToResult(id: string) {
    return redirectTo(`/admin/history/${id}`, 'imported');
  }
}
