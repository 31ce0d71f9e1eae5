import { z } from 'zod';
import { normalizeText } from '../common/text/normalize-text.js';
import type { ProblemCode, ProblemDescription } from './import-problems.js';

/** What a spreadsheet writes in place of a formula that failed. */
const FORMULA_ERROR = /^#(?:N\/[AD]|REF!|VAL(?:UE|OR)!|DIV\/0!|N[AO]ME\?|N[UÚ]M!|#+)$/;

/** Traces of a wrong encoding: the replacement character, or UTF-8 read as Latin-1 ("SÃ©rum"). */
const BROKEN_ENCODING = /\ufffd|Ã[\u00a1-\u00bf]/;

const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;

/** Either the value of a cell, or the reason why it is rejected. */
export type CellResult<Value> = { value: Value } | { error: ProblemDescription };

export function rejectCell(
  code: ProblemCode,
  message: string,
  parameters?: ProblemDescription['parameters'],
): { error: ProblemDescription } {
  return { error: { code, message, ...(parameters && { parameters }) } };
}

/** Reports `problem` from a transform, or from a row's `superRefine` with the `column` that it is in. */
export function addProblem(
  context: z.RefinementCtx,
  { column, ...problem }: ProblemDescription & { column?: string; value?: string },
): void {
  context.addIssue({ code: 'custom', path: column ? [column] : [], params: problem });
}

/** Turns a parser into a zod transform, as in `z.string().transform(applyParser(parsePrice))`. */
export function applyParser<Input, Value>(parse: (input: Input) => CellResult<Value>) {
  return (input: Input, context: z.RefinementCtx): Value => {
    const result = parse(input);
    if ('value' in result) return result.value;
    addProblem(context, result.error);
    return z.NEVER;
  };
}

function parseText(text: string): CellResult<string> {
  if (FORMULA_ERROR.test(text)) {
    return rejectCell('formula_error', 'Expected a value, not a spreadsheet error.');
  }
  if (CONTROL_CHARACTER.test(text)) {
    return rejectCell('control_character', 'Remove the control characters.');
  }
  if (BROKEN_ENCODING.test(text)) {
    const message =
      'The accents were not read correctly. Check them and save the file as "CSV UTF-8".';
    return rejectCell('broken_encoding', message);
  }
  return { value: text };
}

/** Text that may span lines. */
export const createMultilineTextCell = (maxLength: number) =>
  z.string().max(maxLength).transform(applyParser(parseText));

/** Text in which every run of white space becomes one space. */
export const createTextCell = (maxLength: number) =>
  createMultilineTextCell(maxLength).transform((text) => text.replace(/\s+/g, ' '));

/** Accepts "50" and a spreadsheet's "50,0" or "50.00". */
export const createIntegerCell = (min: number, max: number) =>
  z.string().transform(
    applyParser((text: string): CellResult<number> => {
      const value = Number(/^(\d+)(?:[.,]0{1,2})?$/.exec(text)?.[1]);
      if (value >= min && value <= max) return { value };
      const message = `Expected a whole number from ${min} to ${max}.`;
      return rejectCell('invalid_integer', message, { min, max });
    }),
  );

export const normalizeChoice = (text: string) => normalizeText(text.replace(/[_-]/g, ' '));

/** Items separated by "|", or as in a sentence: "pele mista, oleosa e normal". */
export function splitListCell(text: string): string[] {
  return text
    .split(/[|,;/\n]| e | ou | and /i)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** The values that a column accepts. `findValue` takes text from `normalizeChoice`. */
export interface Choices<Value> {
  /** What one value is called in an error, such as "category". */
  noun: string;
  /** What an unknown value can be mapped to. */
  options: readonly string[];
  findValue(text: string): Value | undefined;
}

/** Finds an option by its own name or an alias, ignoring case, accents, hyphens and underscores. */
export function defineChoices<Option extends string>(
  noun: string,
  aliases: Record<Option, string[]>,
): Choices<Option> {
  const options = Object.keys(aliases) as Option[];
  const optionsByName = new Map(
    options.flatMap((option) =>
      [option, ...aliases[option]].map((name) => [normalizeChoice(name), option] as const),
    ),
  );
  return { noun, options, findValue: (text) => optionsByName.get(text) };
}

function parseChoice<Value>(
  choices: Choices<Value>,
  text: string,
  context: z.RefinementCtx,
): Value {
  const value = choices.findValue(normalizeChoice(text));
  if (value !== undefined) return value;
  const options = [...choices.options];
  const message = `There is no such ${choices.noun}. Expected one of ${options.join(', ')}.`;
  addProblem(context, { code: 'unknown_value', value: text, message, parameters: { options } });
  return z.NEVER;
}

export const createChoiceCell = <Value>(choices: Choices<Value>) =>
  createTextCell(200).transform((text, context) => parseChoice(choices, text, context));

export const createChoiceListCell = <Value>(choices: Choices<Value>) =>
  createMultilineTextCell(500).transform((text, context) => {
    const items = splitListCell(text);
    if (items.length === 0)
      addProblem(context, { code: 'required', message: 'A value is required.' });
    return items.map((item) => parseChoice(choices, item, context));
  });

export const booleanCell = createChoiceCell(
  defineChoices('answer', {
    yes: ['sim', 's', 'y', 'true', 'verdadeiro', '1', 'x'],
    no: ['não', 'n', 'false', 'falso', '0'],
  }),
).transform((choice) => choice === 'yes');
