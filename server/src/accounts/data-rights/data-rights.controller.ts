import { Controller, Delete, Get, type StreamableFile } from '@nestjs/common';
import { AllowPendingGuardian, CurrentUser } from '../../common/decorators/access.decorators.js';
import { Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { dataExportSchema } from './data-rights.schema.js';
import { DataRightsService } from './data-rights.service.js';

@Controller('me')
export class DataRightsController {
  constructor(private readonly dataRights: DataRightsService) {}

  @Get('export')
  @AllowPendingGuardian()
  @Responds(dataExportSchema)
  exportData(@CurrentUser() user: AuthenticatedUser): StreamableFile {
    return this.dataRights.exportData(user);
  }

  @Delete()
  @AllowPendingGuardian()
  @RespondsWithNoContent()
  deleteAccount(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.dataRights.deleteAccountInBatches(user);
  }
}
