import {
  openPreviewStorage,
  seedStorage,
  type PreviewStorage,
} from './standIns/storage';

/** Browser tests put their initial records under this key. */
const SEED_KEY = 'koyori.seed';

export const openStorage = async (): Promise<PreviewStorage> => {
  const storage = await openPreviewStorage('localStorage');
  const seedJson = localStorage.getItem(SEED_KEY);
  if (seedJson !== null) {
    localStorage.removeItem(SEED_KEY);
    await seedStorage(storage, JSON.parse(seedJson));
  }
  return storage;
};
