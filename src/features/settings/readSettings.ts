import type {
  Preferences,
  SecureSettings,
} from '../../domain/records/settings';
import type { Repository } from '../../services/storage/repository';
import type { SecureStore } from '../../services/storage/secureStore';
import { readPreferences } from './preferences';
import { readSecureSettings } from './secureSettings';

export type Settings = Preferences & SecureSettings;

const TOP_LEVEL_TABLES = [
  'cycles',
  'medications',
  'expenses',
  'repayments',
  'reimbursements',
  'conditionLogs',
] as const;

const hasRecords = async (repository: Repository): Promise<boolean> => {
  const rowCounts = await Promise.all(
    TOP_LEVEL_TABLES.map(table => repository[table].count()),
  );
  return rowCounts.some(rowCount => rowCount > 0);
};

export const readSettings = async (
  repository: Repository,
  secureStore: SecureStore,
): Promise<Settings> => {
  const [preferences, secureSettings] = await Promise.all([
    readPreferences(repository),
    readSecureSettings(repository, secureStore),
  ]);
  // Encrypted storage can be unreadable, and existing records must not land behind onboarding.
  const onboarded = secureSettings.onboarded || (await hasRecords(repository));
  return { ...preferences, ...secureSettings, onboarded };
};
