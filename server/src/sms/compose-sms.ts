import anyAscii from 'any-ascii';

/** One GSM-7 segment. A carrier bills each segment, and may deliver them out of order. */
const MAX_SMS_LENGTH = 160;

/** Any character but those of the GSM-7 default alphabet (3GPP TS 23.038) that we send. */
const NON_GSM_CHARACTER = /[^A-Za-z\d !"#$%&'()*+,\-./:;<=>?@_àéÉ]/gu;

/** Text that fits one GSM-7 segment. Only `composeSms` returns it. */
export type SmsText = string & { readonly brand: unique symbol };

function toGsmText(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll(/\s/g, ' ')
    .replaceAll(NON_GSM_CHARACTER, (character) => anyAscii(character))
    .replaceAll(NON_GSM_CHARACTER, '');
}

/** Drops the last word, or the last character of a single word. */
function shortenName(name: string): string {
  const wordEnd = name.lastIndexOf(' ');
  return name.slice(0, wordEnd > 0 ? wordEnd : -1).trimEnd();
}

/**
 * Renders a message in the GSM-7 alphabet, so "Viço" becomes "Vico", and shortens the longest of
 * `names` until the message fits. Throws when the rest of the message alone is too long.
 */
export function composeSms(render: (...names: string[]) => string, ...names: string[]): SmsText {
  const fittedNames = names.map((name) => toGsmText(name).trim().slice(0, MAX_SMS_LENGTH));
  while (true) {
    const text = toGsmText(render(...fittedNames));
    if (text.length <= MAX_SMS_LENGTH) return text as SmsText;

    const longestName = fittedNames.toSorted((left, right) => right.length - left.length)[0];
    if (!longestName) {
      throw new Error(
        `The SMS has ${text.length} characters without names: over ${MAX_SMS_LENGTH}.`,
      );
    }
    fittedNames[fittedNames.indexOf(longestName)] = shortenName(longestName);
  }
}
