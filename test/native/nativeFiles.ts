import { readdirSync, readFileSync } from 'node:fs';
import { MESSENGERS } from '../../src/domain/records/settings';
import { createShareService } from '../../src/services/sharing/shareService';

/** Strips XML and line comments, so that a commented-out setting satisfies no test. */
export const readSource = path =>
  readFileSync(path, 'utf8')
    .replace(/<!--.*?-->/gs, '')
    .replace(/^\s*\/\/.*$/gm, '')
    .replace(/\s+/g, ' ')
    .replaceAll('> <', '><');

/** The first capture group of each match. */
export const listMatches = (source, pattern) =>
  Array.from(source.matchAll(pattern), match => match[1]);

export const listFontFiles = () =>
  readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

/** The URL schemes that the share service passes to canOpenURL. */
export const listProbedSchemes = async () => {
  const schemes = [];
  const { send } = createShareService({
    linking: {
      canOpenURL: async url => {
        schemes.push(url.split(':')[0]);
        return false;
      },
    },
    share: { share: async () => undefined },
  });
  for (const messenger of MESSENGERS) await send('text', messenger);
  return schemes;
};
