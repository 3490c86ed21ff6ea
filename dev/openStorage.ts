import { resolveLanguage } from '../src/features/localisation/i18n';
import { generateSampleLog } from './sampleLog/generateSampleLog';
import { previewClock } from './standIns/clock';
import {
  openPreviewStorage,
  seedStorage,
  type PreviewStorage,
} from './standIns/storage';

/** Browser tests put their initial records under this key. */
const SEED_KEY = 'koyori.seed';

const DEMO_MONTH_COUNTS = new Map([
  ['typical', 18],
  ['large', 180],
]);

const openSampleStorage = async (
  monthCount: number,
  seed: number,
): Promise<PreviewStorage> => {
  const storage = await openPreviewStorage('memory');
  const language = resolveLanguage('system', navigator.languages);
  await seedStorage(
    storage,
    generateSampleLog({
      now: previewClock.getNow(),
      seed,
      monthCount,
      language,
    }),
  );
  return storage;
};

const openPersistentStorage = async (): Promise<PreviewStorage> => {
  const storage = await openPreviewStorage('localStorage');
  const seedJson = localStorage.getItem(SEED_KEY);
  if (seedJson !== null) {
    localStorage.removeItem(SEED_KEY);
    await seedStorage(storage, JSON.parse(seedJson));
  }
  return storage;
};

/** `?demo=typical` and `?demo=large`, with an optional `&seed=N`, open a sample log in memory. */
export const openStorage = (): Promise<PreviewStorage> => {
  const parameters = new URLSearchParams(location.search);
  const monthCount = DEMO_MONTH_COUNTS.get(parameters.get('demo') ?? '');
  return monthCount === undefined
    ? openPersistentStorage()
    : openSampleStorage(monthCount, Number(parameters.get('seed') ?? 1));
};
