import { type DynamicModule, Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE, DiscoveryModule } from '@nestjs/core';
import { EventEmitterModule } from '@nestjs/event-emitter';
import { ScheduleModule } from '@nestjs/schedule';
import type { Logger } from 'pino';
import { AuthModule } from './accounts/auth/auth.module.js';
import { DataRightsModule } from './accounts/data-rights/data-rights.module.js';
import { GuardiansModule } from './accounts/guardians/guardians.module.js';
import { IdempotencyInterceptor } from './accounts/idempotency/idempotency.interceptor.js';
import { IdempotencyModule } from './accounts/idempotency/idempotency.module.js';
import { SupervisionModule } from './accounts/supervision/supervision.module.js';
import { UsersModule } from './accounts/users/users.module.js';
import { type Adapters, AdaptersModule } from './adapters.module.js';
import { AdminModule } from './admin/admin.module.js';
import { AnalysisModule } from './analysis/analysis.module.js';
import { AgendaModule } from './booking/agenda/agenda.module.js';
import { AppointmentsModule } from './booking/appointments/appointments.module.js';
import { HistoryModule } from './booking/history/history.module.js';
import { ProfessionalsModule } from './booking/professionals/professionals.module.js';
import { ReviewsModule } from './booking/reviews/reviews.module.js';
import { SearchModule } from './booking/search/search.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { PreloadInterceptor } from './catalog/preload.interceptor.js';
import { CitiesModule } from './cities/cities.module.js';
import { ClinicCodesModule } from './clinic-codes/clinic-codes.module.js';
import type { Config } from './config/config.js';
import { ConfigModule } from './config/config.module.js';
import { Checkpointer } from './database/checkpointer.js';
import { DatabaseModule } from './database/database.module.js';
import { JobRunner } from './database/job-runner.js';
import { FamilyModule } from './family/family.module.js';
import { HealthController } from './health/health.controller.js';
import { HealthService } from './health/health.service.js';
import { ErrorFilter } from './http/error.filter.js';
import { createLoggerModule } from './http/logging.js';
import { rateLimitModule } from './http/rate-limit.js';
import { ValidationPipe } from './http/validation.pipe.js';
import { WriteLockInterceptor } from './http/write-lock.interceptor.js';
import { MetricsModule } from './metrics/metrics.module.js';
import { RoutinesModule } from './routines/routines.module.js';
import { ShopModule } from './shop/shop.module.js';
import { SmsModule } from './sms/sms.module.js';

@Module({
  imports: [
    DiscoveryModule,
    EventEmitterModule.forRoot(),
    ScheduleModule.forRoot(),
    rateLimitModule,
    MetricsModule,
    DatabaseModule,
    SmsModule,
    CitiesModule,
    UsersModule,
    SupervisionModule,
    GuardiansModule,
    AuthModule,
    IdempotencyModule,
    DataRightsModule,
    AnalysisModule,
    ClinicCodesModule,
    CatalogModule,
    RoutinesModule,
    ShopModule,
    ProfessionalsModule,
    AppointmentsModule,
    ReviewsModule,
    AgendaModule,
    HistoryModule,
    SearchModule,
    FamilyModule,
    AdminModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: IdempotencyInterceptor },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_INTERCEPTOR, useClass: WriteLockInterceptor },
    { provide: APP_INTERCEPTOR, useClass: PreloadInterceptor },
    Checkpointer,
    HealthService,
    JobRunner,
  ],
})
export class AppModule {
  static register(config: Config, adapters: Adapters, logger: Logger): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.register(config),
        AdaptersModule.register(adapters),
        createLoggerModule(logger),
      ],
    };
  }
}
