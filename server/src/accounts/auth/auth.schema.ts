import { z } from 'zod';
import { guardianRequestSchema } from '../guardians/guardians.schema.js';
import { accountSchema } from '../users/account.schema.js';
import {
  acceptanceFields,
  birthDateSchema,
  currentPasswordSchema,
  newPasswordSchema,
  smsCodeSchema,
} from '../users/field.schemas.js';
import { phoneSchema } from '../users/phone.js';

export const signUpRequestSchema = z
  .object({
    phone: phoneSchema,
    password: newPasswordSchema,
    birthDate: birthDateSchema,
    ...acceptanceFields,
    guardian: guardianRequestSchema.optional(),
  })
  .meta({ id: 'SignUpRequest' });
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const verifyRequestSchema = z
  .object({ verificationId: z.uuid(), code: smsCodeSchema })
  .meta({ id: 'VerifyRequest' });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const loginRequestSchema = z
  .object({ phone: phoneSchema, password: currentPasswordSchema })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const resetRequestSchema = z.object({ phone: phoneSchema }).meta({ id: 'ResetRequest' });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const confirmResetRequestSchema = verifyRequestSchema
  .extend({
    password: newPasswordSchema,
    birthDate: birthDateSchema.optional().describe('Required after birth_date_required.'),
  })
  .meta({ id: 'ConfirmResetRequest' });
export type ConfirmResetRequest = z.infer<typeof confirmResetRequestSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const verificationSchema = z
  .object({ verificationId: z.uuid() })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
