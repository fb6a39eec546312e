export { getKnownIdentifiers, type KnownIdentifiers } from './known-identifiers';
export {
  restorePartialText,
  restoreText,
  splitRedactedText,
  type Placeholders,
  type RedactedSegment,
} from './placeholders';
export { redactText, redactTexts } from './redact';
