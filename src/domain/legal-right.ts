/** A right in the user's words. `citation` is null when no verified authority is bundled. */
export type LegalRight = { title: string; detail: string; citation: string | null };

/** Formats `right` as one line, for a list or a prompt. */
export function formatLegalRight({ title, detail, citation }: LegalRight): string {
  return `${title}. ${detail}${citation ? ` (${citation})` : ''}`;
}
