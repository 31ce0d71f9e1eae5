import { Get, Query } from '@nestjs/common';
import { z } from 'zod';
import { type Audience, AUDIENCES } from '../../operations/catalog-status/routine-coverage.js';
import type { PageResult } from '../http/page-result.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { TaskRunner } from '../worker/task-runner.service.js';
import { HomePage } from './home.page.js';

@StaffController('', 'operator')
export class HomeController {
  constructor(private readonly tasks: TaskRunner) {}

  @Get()
  async showHome(
    @Query('audience', { schema: z.enum(AUDIENCES).catch('adults') }) audience: Audience,
  ): Promise<PageResult> {
    return (
      <HomePage status={await this.tasks.run('getCatalogStatus', audience)} audience={audience} />
    );
  }
}
