import { ImportError, type ImportProblem } from '../../csv/import-problems.js';
import { planImport } from '../../csv/plan-import.js';
import { readTable } from '../../csv/read-table.js';
import type { ValueMapping } from '../../csv/value-mappings.js';
import type { Database } from '../../database/database.js';
import { importRecords } from '../../operations/lists/import-records.js';
import { RECORD_LISTS } from '../../operations/lists/lists.js';
import { offersCheckedNowImporter } from '../../operations/lists/offers.list.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { createPreview, hashPlan, type ImportPreview } from './import-preview.js';

export const MAX_UPLOAD_ROW_COUNT = 100_000;

export interface UploadDecisions {
  sheetName?: string;
  confirmedLines: number[];
  skippedLines: number[];
  valueMappings: ValueMapping[];
}

export const NO_DECISIONS: UploadDecisions = {
  confirmedLines: [],
  skippedLines: [],
  valueMappings: [],
};

export interface Upload {
  /** Also the id of the audit entry, once applied. */
  id: string;
  staffId: string;
  listName: ListName;
  fileName: string;
  bytes: Uint8Array;
  /** The operator has checked every offer's price today. */
  isCheckedNow: boolean;
  decisions: UploadDecisions;
}

export interface UploadPreview extends ImportPreview {
  sheetName: string | null;
  candidateSheetNames: string[];
}

export type PreviewResult = { preview: UploadPreview } | { fileErrors: ImportProblem[] };

class OutdatedPreviewError extends Error {}

async function planUpload(
  database: Database,
  { listName, bytes, isCheckedNow, decisions }: Upload,
) {
  const importer = isCheckedNow ? offersCheckedNowImporter : RECORD_LISTS[listName].importer;
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const options = { sheetName: decisions.sheetName, maxRowCount: MAX_UPLOAD_ROW_COUNT };
  const { rows, ...sheets } = await readTable<unknown>(buffer, importer, options);
  return { sheets, plan: planImport<unknown, unknown>(database, importer, rows, decisions) };
}

export async function previewUpload(database: Database, upload: Upload): Promise<PreviewResult> {
  try {
    const { sheets, plan } = await planUpload(database, upload);
    return {
      preview: { ...sheets, ...createPreview(database, RECORD_LISTS[upload.listName], plan) },
    };
  } catch (error) {
    if (error instanceof ImportError) return { fileErrors: error.errors };
    throw error;
  }
}

/** Returns whether it applied the upload, which it does only if the plan still has `planHash`. */
export async function applyUpload(
  database: Database,
  upload: Upload,
  planHash: string,
): Promise<boolean> {
  const { plan } = await planUpload(database, upload);
  try {
    importRecords(database, RECORD_LISTS[upload.listName], plan, {
      actorId: upload.staffId,
      fileName: upload.fileName,
      entryId: upload.id,
      checkRows(rows) {
        if (hashPlan(plan, rows) !== planHash) throw new OutdatedPreviewError();
      },
    });
    return true;
  } catch (error) {
    if (error instanceof OutdatedPreviewError || error instanceof ImportError) return false;
    throw error;
  }
}
