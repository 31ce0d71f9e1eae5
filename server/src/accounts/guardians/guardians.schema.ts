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

export const guardianChangeRequestSchema = guardianRequestSchema
  .pick({ phone: true })
  .meta({ id: 'GuardianChangeRequest' });
export type GuardianChangeRequest = z.infer<typeof guardianChangeRequestSchema>;

export const guardianChangeSchema = z
  .object({
    needsCurrentGuardianCode: z
      .boolean()
      .describe('false when the phone is the same, or the current one was never verified.'),
  })
  .meta({ id: 'GuardianChange' });
export type GuardianChange = z.infer<typeof guardianChangeSchema>;

export const guardianChangeConfirmationSchema = guardianRequestSchema
  .pick({ name: true })
  .extend({ newGuardianCode: smsCodeSchema, currentGuardianCode: smsCodeSchema.optional() })
  .meta({ id: 'GuardianChangeConfirmation' });
export type GuardianChangeConfirmation = z.infer<typeof guardianChangeConfirmationSchema>;
