import { z } from 'zod';
import { smsCodeSchema } from '../users/field.schemas.js';
import { phoneSchema } from '../users/phone.js';

export const guardianRequestSchema = z
  .object({
    name: z.string().trim().min(2).max(100),
    phone: phoneSchema,
    acknowledged: z.literal(true),
  })
  .meta({ id: 'GuardianRequest' });
export type GuardianRequest = z.infer<typeof guardianRequestSchema>;

export const confirmGuardianRequestSchema = z
  .object({ code: smsCodeSchema })
  .meta({ id: 'ConfirmGuardianRequest' });
export type ConfirmGuardianRequest = z.infer<typeof confirmGuardianRequestSchema>;

export const guardianCodeStatusSchema = z
  .object({ isOpen: z.boolean().describe('Whether the guardian holds a code that still works.') })
  .meta({ id: 'GuardianCodeStatus' });
export type GuardianCodeStatus = z.infer<typeof guardianCodeStatusSchema>;
