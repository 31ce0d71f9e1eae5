import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../accounts/users/user-data-source.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { CatalogService } from '../catalog/catalog.service.js';
import { Database } from '../database/database.js';
import { listOwnedProductRows } from './owned-products/owned-products.queries.js';
import { findRoutineRow, listStepRows } from './routines.queries.js';
import { deleteStepLogBatch, iterateUserStepLogs } from './step-logs.queries.js';
import { listSchedules } from './step-schedules.queries.js';

@Injectable()
@ProvidesUserData({
  tableNames: ['routines', 'routine_steps', 'step_schedules', 'step_logs', 'owned_products'],
})
export class RoutinesUserData implements UserDataSource {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  exportRecords(user: UserRow) {
    const routine = findRoutineRow(this.database, user.id);
    const steps = (routine ? listStepRows(this.database, routine.id) : []).map((step) => ({
      ...step,
      productName: step.productId && this.catalog.findProduct(step.productId)?.name,
    }));
    return {
      routine: routine ? { ...routine, steps } : null,
      ownedProducts: listOwnedProductRows(this.database, user.id).map((row) => ({
        ...row,
        name: row.description?.name ?? this.catalog.findProduct(row.id)?.name,
      })),
      stepSchedules: listSchedules(this.database, user.id),
      stepLogs: iterateUserStepLogs(this.database, user.id),
    };
  }

  deleteRecordBatch(user: UserRow, rowCount: number): boolean {
    return deleteStepLogBatch(this.database, user.id, rowCount);
  }
}
