const CRISIS_PATTERN =
  /suicid|self[- ]?harm|overdos|\b(?:kill|hurt|harm|cut)(?:t?ing)? (?:my|him|her|them)sel|\bend(?:ing)? (?:it all|(?:my|his|her|their) life)|\bwants? to die|\bbetter off dead|\b(?:don['’]?t|do not) want to (?:live|be alive)|\bno reason to live/i;

/** Detects wording that warrants putting the 988 line ahead of the insurance answer. */
export function containsCrisisLanguage(text: string): boolean {
  return CRISIS_PATTERN.test(text);
}
