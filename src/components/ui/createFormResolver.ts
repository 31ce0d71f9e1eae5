// The library's valibot resolver would bundle a second, CommonJS copy of valibot.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/** Validates a form with `schema`. Each pipe stops at its first issue. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return standardSchemaResolver<Input, unknown, Output>(v.config(schema, { abortPipeEarly: true }));
}
