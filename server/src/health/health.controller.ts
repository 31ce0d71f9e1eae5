import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../common/decorators/access.decorators.js';
import { Database } from '../database/database.js';
import { FailsWith, Responds } from '../http/responses.decorators.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

/** The server listens only after the migrations have run and the skin model is warm. */
@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Responds(healthSchema)
  @FailsWith({ 500: ['internal_error'] })
  getHealth(): z.infer<typeof healthSchema> {
    this.database.checkConnection();
    return { status: 'ok' };
  }
}
