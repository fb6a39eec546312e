/** Replaces the letters that text recognition confuses with 0 and 1. */
export function repairDigits(text: string): string {
  return /[OolI]/.test(text) ? text.replace(/[Oo]/g, '0').replace(/[lI]/g, '1') : text;
}

/** Returns a key that is equal for spellings that text recognition confuses. */
export function getConfusionKey(word: string): string {
  return word.toLowerCase().replace(/0/g, 'o').replace(/[1i]/g, 'l').replace(/5/g, 's');
}
