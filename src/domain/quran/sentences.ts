// Korkut's sentences often run over several verses.

/** Whether a verse's translation carries on the sentence of the verse before it. */
export function continuesSentence(previous: string, text: string): boolean {
  return /^\P{L}*\p{Ll}/u.test(text) || !/[.!?…]["'”“’)\s]*$/.test(previous);
}
