import { z } from 'zod';

export const writeResolutionSchema = z
  .object({
    outcome: z
      .enum(['applied', 'not_applied', 'response_erased', 'unknown'])
      .describe(
        'response_erased: applied, but a later deletion erased the stored response. ' +
          'unknown: the server failed after committing; read the resource.',
      ),
    response: z.unknown().optional().describe("The body of an applied write's response."),
  })
  .meta({ id: 'WriteResolution' });

export type WriteResolution = z.infer<typeof writeResolutionSchema>;
