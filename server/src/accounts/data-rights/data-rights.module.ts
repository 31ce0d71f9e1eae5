import { Module } from '@nestjs/common';
import { DataRightsController } from './data-rights.controller.js';
import { DataRightsService } from './data-rights.service.js';

@Module({ controllers: [DataRightsController], providers: [DataRightsService] })
export class DataRightsModule {}
