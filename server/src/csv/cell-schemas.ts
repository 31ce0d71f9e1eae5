import { z } from 'zod';
import { normalizeText } from '../common/text/normalize-text.js';

/** What a spreadsheet writes in place of a formula that failed. */
const FORMULA_ERROR = /^#(?:N\/[AD]|REF!|VAL(?:UE|OR)!|DIV\/0!|N[AO]ME\?|N[UÚ]M!|#+)$/;

/** Traces of a wrong encoding: the replacement character, or UTF-8 read as Latin-1 ("SÃ©rum"). */
const BROKEN_ENCODING = /\ufffd|Ã[\u00a1-\u00bf]/;

const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;

/** Text that may span lines. */
export const createMultilineTextCell = (maxLength: number) =>
  z
    .string()
    .max(maxLength, { error: `Expected at most ${maxLength} characters.`, abort: true })
    .refine((text) => !FORMULA_ERROR.test(text), 'Expected a value, not a spreadsheet error.')
    .refine((text) => !CONTROL_CHARACTER.test(text), 'Remove the control characters.')
    .refine(
      (text) => !BROKEN_ENCODING.test(text),
      'The accents were not read correctly. Check them and save the file as "CSV UTF-8".',
    );

/** Text in which every run of white space becomes one space. */
export const createTextCell = (maxLength: number) =>
  createMultilineTextCell(maxLength).transform((text) => text.replace(/\s+/g, ' '));

/** Either the value of a cell, or the reason why it is rejected. */
export type CellResult<Value> = { value: Value } | { error: string };

/** Turns a parser into a zod transform, as in `z.string().transform(applyParser(parsePrice))`. */
export function applyParser<Input, Value>(parse: (input: Input) => CellResult<Value>) {
  return (input: Input, context: z.RefinementCtx): Value => {
    const result = parse(input);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  };
}

/** Accepts "50" and a spreadsheet's "50,0" or "50.00". */
export const createIntegerCell = (min: number, max: number) =>
  z.string().transform(
    applyParser((text: string): CellResult<number> => {
      const value = Number(/^(\d+)(?:[.,]0{1,2})?$/.exec(text)?.[1]);
      if (value >= min && value <= max) return { value };
      return { error: `Expected a whole number from ${min} to ${max}.` };
    }),
  );

const normalizeChoice = (text: string) => normalizeText(text).replace(/[_-]/g, ' ');

/** Finds an option by its own name or an alias, ignoring case, accents, hyphens and underscores. */
export function createChoiceParser<Option extends string>(aliases: Record<Option, string[]>) {
  const options = Object.keys(aliases) as Option[];
  const optionsByName = new Map(
    options.flatMap((option) =>
      [option, ...aliases[option]].map((name) => [normalizeChoice(name), option] as const),
    ),
  );
  return (text: string): CellResult<Option> => {
    const value = optionsByName.get(normalizeChoice(text));
    return value ? { value } : { error: `Expected one of ${options.join(', ')}.` };
  };
}

export const createChoiceCell = <Option extends string>(aliases: Record<Option, string[]>) =>
  z.string().transform(applyParser(createChoiceParser(aliases)));

export const booleanCell = createChoiceCell({
  yes: ['sim', 's', 'y', 'true', 'verdadeiro', '1', 'x'],
  no: ['não', 'n', 'false', 'falso', '0'],
}).transform((choice) => choice === 'yes');
