import { isWithinTolerance, type BillFinding } from './finding';

/** Joins the gap to the EOB and a duplicate of the same size into one finding: cause and effect. */
export function joinGapWithDuplicate(findings: readonly BillFinding[]): BillFinding[] {
  const gap = findings.find(({ kind }) => kind === 'above_eob');
  const cause = findings.find(
    ({ kind, amountCents, savingsCents }) =>
      kind === 'duplicate' &&
      gap &&
      [amountCents, savingsCents].some((cents) => isWithinTolerance(cents, gap.amountCents)),
  );
  if (!gap || !cause) return [...findings];
  const joined = { ...cause, title: gap.title, nextStep: gap.nextStep };
  return [joined, ...findings.filter((finding) => finding !== gap && finding !== cause)];
}
