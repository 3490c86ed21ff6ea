import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MIN_PASSPHRASE_LENGTH = 10;

/** Keyboards differ in character width and in how they compose dakuten and accents. */
export const normalizePassphrase = (passphrase: string): string =>
  passphrase.normalize('NFKC');

export const isPassphraseLongEnough = (passphrase: string): boolean =>
  countGraphemes(normalizePassphrase(passphrase).trim()) >=
  MIN_PASSPHRASE_LENGTH;
