import { type DynamicModule, Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { EventEmitterModule } from '@nestjs/event-emitter';
import { ScheduleModule } from '@nestjs/schedule';
import { type Adapters, AdaptersModule } from './adapters.module.js';
import { AnalysisModule } from './analysis/analysis.module.js';
import { AppointmentsModule } from './appointments/appointments.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { CitiesModule } from './cities/cities.module.js';
import { ClinicCodesModule } from './clinic-codes/clinic-codes.module.js';
import { DataRightsModule } from './data-rights/data-rights.module.js';
import { GuardiansModule } from './guardians/guardians.module.js';
import { ProfessionalsModule } from './professionals/professionals.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { RoutinesModule } from './routines/routines.module.js';
import { UsersModule } from './users/users.module.js';
import { SessionsModule } from './auth/sessions.module.js';
import type { Config } from './config/config.js';
import { ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthController } from './health/health.controller.js';
import { ErrorFilter } from './http/error.filter.js';
import { rateLimitModule } from './http/rate-limit.js';
import { ValidationPipe } from './http/validation.pipe.js';
import { UserDataModule } from './users/user-data.module.js';

@Module({
  imports: [
    EventEmitterModule.forRoot(),
    ScheduleModule.forRoot(),
    rateLimitModule,
    DatabaseModule,
    SessionsModule,
    UserDataModule,
    AuthModule,
    GuardiansModule,
    UsersModule,
    CitiesModule,
    AnalysisModule,
    ClinicCodesModule,
    CatalogModule,
    RoutinesModule,
    ProfessionalsModule,
    AppointmentsModule,
    ReviewsModule,
    DataRightsModule,
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
  ],
})
export class AppModule {
  static register(config: Config, adapters: Adapters): DynamicModule {
    return {
      module: AppModule,
      imports: [ConfigModule.register(config), AdaptersModule.register(adapters)],
    };
  }
}
