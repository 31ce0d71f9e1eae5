import { formatWithMask, type Mask } from 'react-native-mask-input';

export interface MaskRules {
  mask: Mask;
  /** Runs before the mask, which drops unmatched characters and would corrupt pasted text. */
  normalizeText: (text: string, previousText: string) => string;
}

/** How many characters the edit inserted, and how many follow them. */
function measureEdit(previousText: string, text: string) {
  const commonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < commonLength && text[prefixLength] === previousText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < commonLength &&
    text.at(-1 - suffixLength) === previousText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return { prefixLength, suffixLength, insertedLength: text.length - prefixLength - suffixLength };
}

const countSymbols = (text: string) => text.replace(/[^a-z\d]/gi, '').length;

/**
 * The field's next text. A mask moves every later character into the gap that an edit leaves, so
 * it applies only to typing at the end and to a paste that fits. Any other edit stays as typed.
 */
export function applyMask(text: string, previousText: string, { mask, normalizeText }: MaskRules) {
  const maskText = (input: string) => formatWithMask({ text: input, mask }).masked;
  const { prefixLength, suffixLength, insertedLength } = measureEdit(previousText, text);
  const isReplacement = prefixLength === 0 && suffixLength === 0;
  const isAtEnd = suffixLength === 0 && maskText(previousText) === previousText;
  const normalizedText = normalizeText(text, previousText);
  const maskedText = maskText(normalizedText);
  const isFittingPaste =
    insertedLength > 1 && countSymbols(maskedText) === countSymbols(normalizedText);
  return isReplacement || isAtEnd || isFittingPaste ? maskedText : text;
}
