import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In UTF-16 code units, including the ellipsis. */
export const SHARE_TEXT_MAX_LENGTH = 2000;

const ELLIPSIS = '…';

/** Cuts between grapheme clusters, because encodeURIComponent throws on a lone surrogate. */
export const truncateShareText = (text: string): string => {
  if (text.length <= SHARE_TEXT_MAX_LENGTH) return text;
  let prefixLength = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (
      prefixLength + grapheme.length + ELLIPSIS.length >
      SHARE_TEXT_MAX_LENGTH
    )
      break;
    prefixLength += grapheme.length;
  }
  return text.slice(0, prefixLength) + ELLIPSIS;
};
