import { Module } from '@nestjs/common';
import { AuthModule } from '../accounts/auth/auth.module.js';
import { UsersModule } from '../accounts/users/users.module.js';
import { VerificationsModule } from '../accounts/verifications/verifications.module.js';
import { ProfessionalsModule } from '../booking/professionals/professionals.module.js';
import { ReviewsModule } from '../booking/reviews/reviews.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { ClinicCodesModule } from '../clinic-codes/clinic-codes.module.js';
import { OperationsModule } from '../operations/operations.module.js';
import { AccountsController } from './accounts/accounts.controller.js';
import { CodeFormsService } from './codes/code-forms.service.js';
import { CodesController } from './codes/codes.controller.js';
import { NewCodeController } from './codes/new-code.controller.js';
import { AuditHistoryController } from './history/history.controller.js';
import { HomeController } from './home/home.controller.js';
import { NotFoundController } from './http/not-found.controller.js';
import { ImportsController } from './imports/imports.controller.js';
import { StagedImportsService } from './imports/staged-imports.service.js';
import { ListsController } from './records/lists.controller.js';
import { ProductImageController } from './records/product-image.controller.js';
import { RecordsController } from './records/records.controller.js';
import { RetirementController } from './records/retirement.controller.js';
import { ReviewRemovalController } from './reviews/reviews.controller.js';
import { PasswordController } from './session/password.controller.js';
import { SignInController } from './session/sign-in.controller.js';
import { TeamController } from './team/team.controller.js';
import { TaskRunner } from './worker/task-runner.service.js';

@Module({
  imports: [
    AuthModule,
    CatalogModule,
    ClinicCodesModule,
    OperationsModule,
    ProfessionalsModule,
    ReviewsModule,
    UsersModule,
    VerificationsModule,
  ],
  // The first matching route wins, so a fixed path such as codes/new precedes codes/:id.
  controllers: [
    SignInController,
    PasswordController,
    HomeController,
    ListsController,
    RecordsController,
    RetirementController,
    ProductImageController,
    ImportsController,
    ReviewRemovalController,
    AccountsController,
    TeamController,
    AuditHistoryController,
    NewCodeController,
    CodesController,
    NotFoundController,
  ],
  providers: [CodeFormsService, StagedImportsService, TaskRunner],
})
export class AdminModule {}
