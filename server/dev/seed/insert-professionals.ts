import { professionals } from '../../src/booking/professionals/professionals.tables.js';
import { insertSlot } from '../../src/booking/slots/slots.queries.js';
import type { NewSlotRow } from '../../src/booking/slots/slots.tables.js';
import type { Database } from '../../src/database/database.js';
import type { SampleProfessional } from './sample-professionals.js';

const ROWS_PER_INSERT = 1000;

export function insertProfessionals(
  database: Database,
  rows: SampleProfessional[],
  slotRows: NewSlotRow[],
) {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    database.orm
      .insert(professionals)
      .values(rows.slice(index, index + ROWS_PER_INSERT))
      .run();
  }
  for (const slot of slotRows) insertSlot(database, slot);
}
