import { Injectable, NotFoundException } from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import type { ImportProblem } from '../../csv/import-problems.js';
import { Job } from '../../database/job.decorator.js';
import { isTaskLimitError, TaskRunner } from '../worker/task-runner.service.js';
import type { PreviewResult, Upload, UploadDecisions, UploadPreview } from './import-tasks.js';

const LIFETIME_MS = 2 * millisecondsInHour;

/** Each holds its file and its preview, up to about 40 MB. */
const MAX_COUNT_PER_STAFF = 4;

const TASK_LIMIT_PROBLEM: ImportProblem = {
  code: 'workbook_too_large',
  line: null,
  column: null,
  value: null,
  message: 'Reading the file exceeded the time or memory limit of a task.',
};

export interface StagedImport {
  upload: Upload;
  preview: UploadPreview;
  expiryTime: number;
  /** Set while the import is being applied. */
  pendingApply?: Promise<boolean>;
}

/** Holds uploads in memory between their preview and their apply, so that an upload writes nothing. */
@Injectable()
export class StagedImportsService {
  private readonly importsById = new Map<string, StagedImport>();

  constructor(private readonly tasks: TaskRunner) {}

  getImport(id: string, staffId: string): StagedImport {
    const staged = this.importsById.get(id);
    if (staged?.upload.staffId === staffId) return staged;
    throw new NotFoundException(`No staged import has the id ${id}.`, {
      errorCode: 'import_expired',
    });
  }

  /** Returns the errors of a file that has no usable table, and then keeps any earlier preview. */
  async stageUpload(upload: Upload): Promise<ImportProblem[]> {
    const result = await this.previewUpload(upload);
    if ('fileErrors' in result) return result.fileErrors;
    this.importsById.delete(upload.id);
    this.importsById.set(upload.id, {
      upload,
      preview: result.preview,
      expiryTime: Date.now() + LIFETIME_MS,
    });

    const ownImports = [...this.importsById.values()].filter(
      (other) => other.upload.staffId === upload.staffId,
    );
    for (const oldImport of ownImports.slice(0, -MAX_COUNT_PER_STAFF))
      this.discardImport(oldImport);
    return [];
  }

  changeDecisions({ upload }: StagedImport, decisions: UploadDecisions): Promise<ImportProblem[]> {
    return this.stageUpload({ ...upload, decisions });
  }

  /** Returns `false`, with a new preview staged, when the data has changed. A second call joins the first. */
  applyImport(staged: StagedImport, planHash: string): Promise<boolean> {
    staged.pendingApply ??= this.applyOrRefresh(staged, planHash).finally(
      () => delete staged.pendingApply,
    );
    return staged.pendingApply;
  }

  discardImport({ upload }: StagedImport): void {
    this.importsById.delete(upload.id);
  }

  @Job({ intervalMs: 60_000 })
  purgeExpiredImports(): void {
    for (const staged of this.importsById.values()) {
      if (staged.expiryTime <= Date.now()) this.discardImport(staged);
    }
  }

  private async applyOrRefresh(staged: StagedImport, planHash: string): Promise<boolean> {
    const { upload } = staged;
    const isApplied = await this.tasks.run('applyUpload', upload, planHash);
    if (isApplied) this.discardImport(staged);
    // A confirmation was given against the earlier data.
    else await this.changeDecisions(staged, { ...upload.decisions, confirmedLines: [] });
    return isApplied;
  }

  private async previewUpload(upload: Upload): Promise<PreviewResult> {
    try {
      return await this.tasks.run('previewUpload', upload);
    } catch (error) {
      if (isTaskLimitError(error)) return { fileErrors: [TASK_LIMIT_PROBLEM] };
      throw error;
    }
  }
}
