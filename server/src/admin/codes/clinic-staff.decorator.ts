import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { ClinicStaff } from '../../operations/clinic-codes/clinic-desk.service.js';
import { getStaffRequest } from '../http/staff-request.js';

/** The signed-in staff member's id and clinic, in a controller for the role `clinic`. */
export const CurrentClinicStaff = createParamDecorator(
  (_: unknown, context: ExecutionContext): ClinicStaff => {
    const member = getStaffRequest(context).staffSession?.member;
    if (!member?.clinicId || !member.clinicName) throw new Error('The staff member has no clinic.');
    return { staffId: member.id, clinic: { id: member.clinicId, name: member.clinicName } };
  },
);
