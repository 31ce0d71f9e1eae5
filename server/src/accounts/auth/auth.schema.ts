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
    code: z.string().regex(/^(\d{6}|\d{12})$/, 'expected 6 or 12 digits'),
    password: newPasswordSchema,
    birthDate: birthDateSchema.optional().describe('Required after birth_date_required.'),
  })
  .meta({ id: 'ConfirmResetRequest' });
export type ConfirmResetRequest = z.infer<typeof confirmResetRequestSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const phoneChangeRequestSchema = z
  .object({ phone: phoneSchema, password: currentPasswordSchema })
  .meta({ id: 'PhoneChangeRequest' });
export type PhoneChangeRequest = z.infer<typeof phoneChangeRequestSchema>;

export const verificationSchema = z
  .object({ verificationId: z.uuid() })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;

export const resetVerificationSchema = verificationSchema
  .extend({
    codeLength: z
      .int()
      .describe('6, or 12 for the recovery code, which may have been sent up to 24 hours ago.'),
  })
  .meta({ id: 'ResetVerification' });
export type ResetVerification = z.infer<typeof resetVerificationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
