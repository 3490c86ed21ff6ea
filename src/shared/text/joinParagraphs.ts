type OptionalLine = string | false | null | undefined;

/** Joins each paragraph's lines, with a blank line between paragraphs. Empty lines and paragraphs are omitted. */
export const joinParagraphs = (
  paragraphs: readonly (readonly OptionalLine[])[],
): string =>
  paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
