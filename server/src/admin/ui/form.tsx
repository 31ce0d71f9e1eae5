import { randomUUID } from 'node:crypto';
import { type ComponentChildren, createContext } from 'preact';
import { useContext } from 'preact/hooks';
import { EMPTY_FORM, FORM_ID_FIELD, type FormState } from '../http/posted-form.js';
import { Notice } from './status.js';

const FormContext = createContext(EMPTY_FORM);

const FILE_ERROR_TEXT = 'Nada foi alterado. Veja abaixo o que houve com o arquivo.';

export const useForm = () => useContext(FormContext);

export function HiddenFields({ values }: { values: Record<string, string | undefined> }) {
  return (
    <>
      {Object.entries(values).map(
        ([name, value]) => value !== undefined && <input type="hidden" name={name} value={value} />,
      )}
    </>
  );
}

function ErrorSummary({ errors }: FormState) {
  const fieldCount = Object.keys(errors).length;
  if (fieldCount === 0) return null;
  const fieldText = fieldCount === 1 ? 'o campo marcado' : `os ${fieldCount} campos marcados`;
  return (
    <Notice tone="danger" role="alert">
      {errors.form ?? (errors.file ? FILE_ERROR_TEXT : `Confira ${fieldText} e tente de novo.`)}
    </Notice>
  );
}

interface FormProps {
  action: string;
  state?: FormState;
  hiddenValues?: Record<string, string | undefined>;
  hasFile?: boolean;
  /** For a form that is one button among others. */
  isInline?: boolean;
  children: ComponentChildren;
}

/** The server validates, so that every message is ours and in Portuguese. */
export function Form({
  action,
  state = EMPTY_FORM,
  hiddenValues,
  hasFile,
  isInline,
  children,
}: FormProps) {
  return (
    <form
      class={isInline ? undefined : 'stack'}
      method="post"
      action={action}
      enctype={hasFile ? 'multipart/form-data' : undefined}
      noValidate
    >
      <HiddenFields values={{ ...hiddenValues, [FORM_ID_FIELD]: randomUUID() }} />
      <ErrorSummary {...state} />
      <FormContext.Provider value={state}>{children}</FormContext.Provider>
    </form>
  );
}
