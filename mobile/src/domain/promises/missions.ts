import { foldText } from '../text';

export const SUM_COUNT = 3;
const MIN_ADDEND = 12;
/** Keeps every answer to two digits. */
const MAX_ADDEND = 49;
const PUNCTUATION = /[.,!?¡¿'’。、]/g;

export interface Sum {
  left: number;
  right: number;
}

/** `getRandomNumber` returns a number from 0 up to 1. */
export function createSum(getRandomNumber: () => number): Sum {
  const drawAddend = () =>
    MIN_ADDEND + Math.floor(getRandomNumber() * (MAX_ADDEND - MIN_ADDEND + 1));
  return { left: drawAddend(), right: drawAddend() };
}

/** Ignores case, width, accents, spacing and punctuation. */
export function isPhraseMatch(typedText: string, phrase: string): boolean {
  const foldPhrase = (text: string) => foldText(text).replace(PUNCTUATION, '');
  return foldPhrase(typedText) === foldPhrase(phrase);
}
