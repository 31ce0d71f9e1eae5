import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../http/responses.decorators.js';
import { HealthService } from './health.service.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

/** The server listens only after the migrations have run and the skin model is warm. */
@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @Public()
  @Responds(healthSchema)
  @FailsWith({ 500: ['internal_error'], 503: ['unhealthy'] })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.health.assertHealthy();
    return { status: 'ok' };
  }
}
