import { z } from 'zod';
import { sessionSchema } from '../accounts/auth/auth.schema.js';
import { acceptanceFields, newPasswordSchema } from '../accounts/users/field.schemas.js';
import { analysisSchema } from '../analysis/analysis.schema.js';
import { clinicCodeSchema } from './clinic-code.js';

export const clinicCodeRequestSchema = z
  .object({ code: clinicCodeSchema })
  .meta({ id: 'ClinicCodeRequest' });
export type ClinicCodeRequest = z.infer<typeof clinicCodeRequestSchema>;

export const clinicSignUpRequestSchema = clinicCodeRequestSchema
  .extend({ password: newPasswordSchema, ...acceptanceFields })
  .meta({ id: 'ClinicSignUpRequest' });
export type ClinicSignUpRequest = z.infer<typeof clinicSignUpRequestSchema>;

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
