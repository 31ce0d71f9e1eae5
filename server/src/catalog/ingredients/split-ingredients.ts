const LIST_LABEL = /^(?:ingredient(?:e?s)?|composi[cç][aã]o|inci)(?: ?\/ ?[\p{L}]+)* ?:/iu;

/** A comma between digits is part of a name, as in "1,2-Hexanediol" or "Retinol 0,3%". */
const SEPARATOR = /[;|•·●▪∙]|(?<!\d),|,(?!\d)|(?<=\d{2}),(?=\d,\d-)/;

/** Line breaks, full stops and dashes also occur inside the names of a comma-separated list. */
const WEAK_SEPARATOR = /\n|\.(?= )|(?<= )[-–](?= )/;

const BRACKETED_TEXT = /\([^()]{0,80}\)|\[[^[\]]{0,80}\]/g;

/** Keeps "Iron Oxides (CI 77491, CI 77492)" whole. Every separator is one character long. */
function splitOutsideBrackets(text: string, separator: RegExp): string[] {
  const maskedText = text.replace(BRACKETED_TEXT, (bracketed) => '_'.repeat(bracketed.length));
  let start = 0;
  return maskedText.split(separator).map(({ length }) => {
    const part = text.slice(start, start + length);
    start += length + 1;
    return part;
  });
}

/** Splits a list as labels print it. An ellipsis stays, because it shows an omission. */
export function splitIngredients(text: string): string[] {
  const list = text.trim().replace(LIST_LABEL, '');
  const parts = splitOutsideBrackets(list, SEPARATOR);
  return (parts.length > 1 ? parts : splitOutsideBrackets(list, WEAK_SEPARATOR))
    .map((part) =>
      part
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/(?<!denat|\.)\.$/i, ''),
    )
    .filter((name) => /[\p{L}\d…]|\.{3}/u.test(name));
}
