const FULL_WIDTH_ASCII = /[\u3000\uFF01-\uFF5D]/g;

/** Narrows full-width letters, digits and punctuation. NFKC on the whole text would also turn `10⁶` into `106`. */
export const toHalfWidth = (text: string): string =>
  text.replace(FULL_WIDTH_ASCII, character => character.normalize('NFKC'));
