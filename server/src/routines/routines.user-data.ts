import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { UserDataRegistry, type UserDataSource } from '../accounts/users/user-data.registry.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { CatalogService } from '../catalog/catalog.service.js';
import { Database } from '../database/database.js';
import { findRoutineRow, listStepRows } from './routines.queries.js';
import { routines, routineSteps, stepLogs, stepSchedules } from './routines.tables.js';

@Injectable()
export class RoutineDataSource implements UserDataSource, OnModuleInit {
  readonly tables = [routines, routineSteps, stepSchedules, stepLogs];

  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
    private readonly registry: UserDataRegistry,
  ) {}

  onModuleInit(): void {
    this.registry.register(this);
  }

  exportRecords(user: UserRow) {
    const { orm } = this.database;
    const routine = findRoutineRow(this.database, user.id);
    const steps = listStepRows(this.database, user.id).map((step) => ({
      ...step,
      productName: step.productId && this.catalog.findProduct(step.productId)?.name,
    }));
    return {
      routine: routine ? { ...routine, steps } : null,
      stepSchedules: orm
        .select()
        .from(stepSchedules)
        .where(eq(stepSchedules.userId, user.id))
        .all(),
      stepLogs: orm.select().from(stepLogs).where(eq(stepLogs.userId, user.id)).all(),
    };
  }
}
