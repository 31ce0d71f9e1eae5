import { z } from 'zod';

/** Every registered `UserDataSource` adds its own top-level keys. */
export const dataExportSchema = z
  .looseObject({ exportedAt: z.iso.datetime() })
  .meta({ id: 'DataExport' });
