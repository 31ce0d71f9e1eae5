import {
  applyDecorators,
  Controller,
  UseFilters,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { ServesStaff } from '../../common/decorators/access.decorators.js';
import { PageErrorFilter } from './page-error.filter.js';
import { PageInterceptor } from './page.interceptor.js';
import { StaffAccess, type StaffAccessLevel, StaffGuard } from './staff.guard.js';

/** Declares a controller of pages under /admin. Its methods return a `PageResult`. */
export const StaffController = (path: string, access: StaffAccessLevel) =>
  applyDecorators(
    Controller(`admin/${path}`),
    ApiExcludeController(),
    ServesStaff(true),
    StaffAccess(access),
    UseGuards(StaffGuard),
    UseInterceptors(PageInterceptor),
    UseFilters(PageErrorFilter),
  );
