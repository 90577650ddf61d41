/** Replaces the control characters, other than tabs and line feeds, that a terminal would obey. */
export function escapeForTerminal(text: string): string {
  return text.replace(/[^\P{Cc}\t\n]/gu, '\ufffd');
}
