export function isLate(submittedAt: Date, effectiveDeadline: Date): boolean {
  return submittedAt > effectiveDeadline;
}
