import type { ComponentChildren } from 'preact';
import { LIST_SEPARATOR } from '../http/posted-form.js';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MB } from '../http/upload.guard.js';
import { useForm } from './form.js';
import { Icon, type IconName } from './icon.js';
import { IconTile } from './status.js';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** Values with their labels. A plain list has values that are their own labels. */
export type Options = string[] | Record<string, string>;

const listOptions = (options: Options): [value: string, label: string][] =>
  Array.isArray(options) ? options.map((value) => [value, value]) : Object.entries(options);

function useField({ name, hint }: FieldProps) {
  const { values, errors } = useForm();
  const error = errors[name];
  const describedBy = [hint && `${name}-hint`, error && `${name}-error`].filter(Boolean).join(' ');
  const attributes = {
    name,
    'aria-invalid': error ? true : undefined,
    'aria-describedby': describedBy || undefined,
  };
  return { value: values[name] ?? '', attributes };
}

function LabelText({ label, isOptional }: FieldProps) {
  return (
    <>
      {label}
      {isOptional && <span class="optional"> (opcional)</span>}
    </>
  );
}

function FieldNotes({ name, hint }: FieldProps) {
  const error = useForm().errors[name];
  return (
    <>
      {error && (
        <p class="field-error" id={`${name}-error`}>
          <Icon name="warning-circle" isFilled />
          {error}
        </p>
      )}
      {hint && (
        <p class="field-hint" id={`${name}-hint`}>
          {hint}
        </p>
      )}
    </>
  );
}

function Field({ children, ...field }: FieldProps & { children: ComponentChildren }) {
  return (
    <div class="field">
      <label for={field.name}>
        <LabelText {...field} />
      </label>
      {children}
      <FieldNotes {...field} />
    </div>
  );
}

interface TextFieldProps extends FieldProps {
  type?: 'text' | 'email' | 'password' | 'tel' | 'url';
  inputMode?: 'numeric' | 'decimal';
  autocomplete?: 'username' | 'current-password' | 'new-password' | 'off';
  placeholder?: string;
  /** The script formats the text when the field loses focus. */
  mask?: 'phone' | 'date';
  isReadOnly?: boolean;
  hasAutofocus?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { name, type = 'text', inputMode, autocomplete = 'off', placeholder, mask } = props;
  const { value, attributes } = useField(props);
  return (
    <Field {...props}>
      <input
        id={name}
        type={type as 'text'}
        value={type === 'password' ? undefined : value}
        inputMode={inputMode}
        autocomplete={autocomplete}
        placeholder={placeholder}
        data-mask={mask}
        readOnly={props.isReadOnly}
        autofocus={props.hasAutofocus}
        {...attributes}
      />
    </Field>
  );
}

export function TextAreaField({ rows = 3, ...field }: FieldProps & { rows?: number }) {
  const { value, attributes } = useField(field);
  return (
    <Field {...field}>
      <textarea id={field.name} rows={rows} value={value} {...attributes} />
    </Field>
  );
}

/** A stored value that `options` lacks is offered too, so that saving does not change it. */
export function SelectField({
  options,
  emptyLabel,
  ...field
}: FieldProps & { options: Options; emptyLabel?: string }) {
  const { value: selectedValue, attributes } = useField(field);
  const entries = listOptions(options);
  if (selectedValue && !entries.some(([value]) => value === selectedValue))
    entries.push([selectedValue, selectedValue]);
  return (
    <Field {...field}>
      <select id={field.name} {...attributes}>
        {emptyLabel && <option value="">{emptyLabel}</option>}
        {entries.map(([value, label]) => (
          <option value={value} selected={value === selectedValue}>
            {label}
          </option>
        ))}
      </select>
    </Field>
  );
}

interface ChoiceFieldProps extends FieldProps {
  type: 'radio' | 'checkbox';
  options: Options;
  /** Shown before an option's label. */
  renderMark?(value: string): ComponentChildren;
}

export function ChoiceField({ type, options, renderMark, ...field }: ChoiceFieldProps) {
  const { value: joinedValues, attributes } = useField(field);
  const checkedValues = joinedValues.split(LIST_SEPARATOR);
  return (
    <fieldset class="field">
      <legend>
        <LabelText {...field} />
      </legend>
      <div class="chips">
        {listOptions(options).map(([value, label]) => (
          <label class="chip">
            <input
              type={type as 'radio'}
              value={value}
              checked={checkedValues.includes(value)}
              {...attributes}
            />
            {renderMark?.(value)}
            {label}
          </label>
        ))}
      </div>
      <FieldNotes {...field} />
    </fieldset>
  );
}

export function CheckboxField({ value = 'yes', ...field }: FieldProps & { value?: string }) {
  const { value: postedValue, attributes } = useField(field);
  return (
    <div class="field">
      <label class="checkbox">
        <input type="checkbox" value={value} checked={postedValue === value} {...attributes} />
        {field.label}
      </label>
      <FieldNotes {...field} />
    </div>
  );
}

interface FileFieldProps extends Omit<FieldProps, 'name'> {
  icon: IconName;
  accept: string;
}

/** The input covers the whole area, so a file can be dropped on it without any script. */
export function FileField({ icon, accept, ...props }: FileFieldProps) {
  const field = { ...props, name: 'file' };
  return (
    <div class="field">
      <label class="drop-area">
        <input
          type="file"
          accept={accept}
          data-max-bytes={MAX_UPLOAD_BYTES}
          data-size-error={`O arquivo passa do limite de ${MAX_UPLOAD_MB} MB.`}
          {...useField(field).attributes}
        />
        <IconTile name={icon} />
        <strong>{field.label}</strong>
        <span class="muted" data-file-name aria-live="polite">
          ou arraste o arquivo para cá
        </span>
      </label>
      <FieldNotes {...field} />
    </div>
  );
}
