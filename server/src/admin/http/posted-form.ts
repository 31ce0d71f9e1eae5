import { randomUUID } from 'node:crypto';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { z } from 'zod';
import { hashText } from '../../common/text/hash-text.js';
import type { Submission } from '../submissions/submissions.js';
import { getStaffRequest, type StaffRequest } from './staff-request.js';

/** A hidden field that is new on every rendering of a form. */
export const FORM_ID_FIELD = 'formId';

/** The checked values of a group of checkboxes are joined with this. */
export const LIST_SEPARATOR = ', ';

export type FormValues = Record<string, string>;

/** By field. The key `form` holds an error of the form as a whole. */
export type FormErrors = Record<string, string>;

export interface FormState {
  values: FormValues;
  errors: FormErrors;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

export interface PostedForm {
  values: FormValues;
  file: Express.Multer.File | undefined;
  submission: Submission;
}

export function readFormValues({ body }: StaffRequest): FormValues {
  return Object.fromEntries(
    Object.entries(body ?? {}).map(([name, value]) => {
      const texts = [value].flat().filter((item) => typeof item === 'string');
      return [name, texts.join(LIST_SEPARATOR).replaceAll('\r\n', '\n')];
    }),
  );
}

/** Two requests are one submission when they send the same rendering of a form with the same values. */
export function readPostedForm(request: StaffRequest): PostedForm {
  const { file, originalUrl, staffSession } = request;
  const values = readFormValues(request);
  const sessionToken = staffSession?.token ?? '';
  const formId = values[FORM_ID_FIELD] ?? randomUUID();
  const identity = [sessionToken, formId, originalUrl, values, file?.originalname, file?.size];
  return { values, file, submission: { key: hashText(JSON.stringify(identity)), sessionToken } };
}

export const Posted = createParamDecorator((_: unknown, context: ExecutionContext) =>
  readPostedForm(getStaffRequest(context)),
);

/** An absent field, such as an unchecked box, reaches `schema` as an empty text. */
export function parseForm<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  values: FormValues,
) {
  const fields = Object.keys(schema.shape).map((name) => [name, values[name] ?? '']);
  const { data, error } = schema.safeParse(Object.fromEntries(fields));
  // The first issue of a field wins.
  const issues = error?.issues.toReversed() ?? [];
  const errors: FormErrors = Object.fromEntries(
    issues.map(({ path, message }) => [path[0], message]),
  );
  return { data, errors };
}
