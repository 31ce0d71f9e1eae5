import { z } from 'zod';
import { sessionSchema } from '../accounts/auth/auth.schema.js';
import { acceptanceFields, newPasswordSchema } from '../accounts/users/field.schemas.js';
import { phoneSchema } from '../accounts/users/phone.js';
import { analysisSchema } from '../analysis/analysis.schema.js';
import { clinicCodeSchema } from './clinic-code.js';

const analysisConsentAccepted = z
  .literal(true)
  .optional()
  .describe('Records the analysis consent. Omitted, the consent stays as it is.');

export const clinicCodeRequestSchema = z
  .object({
    code: clinicCodeSchema,
    phone: phoneSchema
      .optional()
      .describe("The patient's phone, which has its own count once the address is at its limit."),
  })
  .meta({ id: 'ClinicCodeRequest' });
export type ClinicCodeRequest = z.infer<typeof clinicCodeRequestSchema>;

export const clinicSignUpRequestSchema = clinicCodeRequestSchema
  .extend({ password: newPasswordSchema, ...acceptanceFields, analysisConsentAccepted })
  .meta({ id: 'ClinicSignUpRequest' });
export type ClinicSignUpRequest = z.infer<typeof clinicSignUpRequestSchema>;

export const clinicRedemptionSchema = z
  .object({ code: clinicCodeSchema, analysisConsentAccepted })
  .meta({ id: 'ClinicRedemption' });
export type ClinicRedemption = z.infer<typeof clinicRedemptionSchema>;

export const clinicCodeCheckSchema = z
  .object({ phoneSuffix: z.string().describe("The last four digits of the patient's phone.") })
  .meta({ id: 'ClinicCodeCheck' });
export type ClinicCodeCheck = z.infer<typeof clinicCodeCheckSchema>;

export const clinicSessionSchema = sessionSchema
  .extend({
    analysis: analysisSchema.nullable().describe('null while the account is pending_guardian.'),
  })
  .meta({ id: 'ClinicSession' });
export type ClinicSession = z.infer<typeof clinicSessionSchema>;
