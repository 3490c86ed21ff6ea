// Foreign keys are checked at commit, so the order of changes within a batch is free.
const CASCADE = 'ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED';
const SET_NULL = 'ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED';

const VERSION_1 = [
  `CREATE TABLE cycles (
    id TEXT PRIMARY KEY,
    number INTEGER NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT,
    treatmentType TEXT NOT NULL,
    outcome TEXT NOT NULL,
    note TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX cyclesByStartDate ON cycles (startDate)',

  `CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    cycleId TEXT NOT NULL REFERENCES cycles ${CASCADE},
    date TEXT NOT NULL,
    time TEXT,
    clinic TEXT NOT NULL,
    visitType TEXT NOT NULL,
    procedures TEXT NOT NULL,
    results TEXT NOT NULL,
    follicleResults TEXT NOT NULL,
    eggsRetrieved INTEGER,
    eggsMature INTEGER,
    eggsFertilised INTEGER,
    note TEXT NOT NULL,
    isAppointment INTEGER NOT NULL,
    bookedAtVisitId TEXT REFERENCES visits ${SET_NULL},
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX visitsByDate ON visits (date)',
  'CREATE INDEX visitsByCycle ON visits (cycleId, date)',
  'CREATE INDEX visitsByType ON visits (visitType, date)',
  'CREATE INDEX visitsByBookingVisit ON visits (bookedAtVisitId)',

  `CREATE TABLE embryoEntries (
    id TEXT PRIMARY KEY,
    visitId TEXT NOT NULL REFERENCES visits ${CASCADE},
    sortIndex INTEGER NOT NULL,
    dayStage INTEGER NOT NULL,
    grade TEXT NOT NULL,
    count INTEGER NOT NULL,
    status TEXT NOT NULL,
    fromStorage INTEGER NOT NULL,
    sourceEntryId TEXT REFERENCES embryoEntries ${SET_NULL}
  ) STRICT`,
  'CREATE INDEX embryoEntriesByVisit ON embryoEntries (visitId)',
  'CREATE INDEX embryoEntriesBySource ON embryoEntries (sourceEntryId)',

  `CREATE TABLE medications (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    dose REAL NOT NULL,
    unit TEXT NOT NULL,
    route TEXT NOT NULL,
    frequency TEXT NOT NULL,
    intervalDays INTEGER NOT NULL,
    weekdays TEXT NOT NULL,
    times TEXT NOT NULL,
    slotIds TEXT NOT NULL,
    startDate TEXT NOT NULL,
    startTime TEXT,
    endDate TEXT,
    onceAt TEXT,
    pastRegimens TEXT NOT NULL,
    active INTEGER NOT NULL,
    stoppedAt TEXT,
    pauses TEXT NOT NULL,
    cycleId TEXT REFERENCES cycles ${SET_NULL},
    notificationIds TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX medicationsByStartDate ON medications (startDate)',
  'CREATE INDEX medicationsByEndDate ON medications (endDate)',
  'CREATE INDEX medicationsByCycle ON medications (cycleId)',

  `CREATE TABLE prescriptions (
    id TEXT PRIMARY KEY,
    visitId TEXT NOT NULL REFERENCES visits ${CASCADE},
    sortIndex INTEGER NOT NULL,
    name TEXT NOT NULL,
    dose REAL,
    unit TEXT NOT NULL,
    route TEXT NOT NULL,
    medicationId TEXT REFERENCES medications ${SET_NULL}
  ) STRICT`,
  'CREATE INDEX prescriptionsByVisit ON prescriptions (visitId)',
  'CREATE INDEX prescriptionsByMedication ON prescriptions (medicationId)',

  `CREATE TABLE doseLogs (
    id TEXT PRIMARY KEY,
    medicationId TEXT NOT NULL REFERENCES medications ${CASCADE},
    date TEXT NOT NULL,
    slotId TEXT NOT NULL,
    time TEXT NOT NULL,
    scheduledAt TEXT NOT NULL,
    dose REAL NOT NULL,
    unit TEXT NOT NULL,
    status TEXT NOT NULL,
    takenAt TEXT,
    loggedAt TEXT,
    snoozedUntil TEXT
  ) STRICT`,
  'CREATE INDEX doseLogsByDate ON doseLogs (date)',
  'CREATE INDEX doseLogsByMedication ON doseLogs (medicationId, date)',

  `CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    amount INTEGER NOT NULL,
    category TEXT NOT NULL,
    cycleId TEXT REFERENCES cycles ${SET_NULL},
    visitId TEXT REFERENCES visits ${SET_NULL},
    payer TEXT NOT NULL,
    subsidyEligible INTEGER NOT NULL,
    payee TEXT NOT NULL,
    patient TEXT NOT NULL,
    coverage TEXT,
    taxIncluded INTEGER,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX expensesByDate ON expenses (date, createdAt)',
  'CREATE INDEX expensesByCycle ON expenses (cycleId, amount)',
  'CREATE INDEX expensesByVisit ON expenses (visitId)',
  'CREATE INDEX expensesByPayer ON expenses (payer, amount)',

  `CREATE TABLE repayments (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    amount INTEGER NOT NULL,
    payer TEXT NOT NULL,
    note TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE reimbursements (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    amount INTEGER NOT NULL,
    kind TEXT NOT NULL,
    recipient TEXT NOT NULL,
    cycleId TEXT REFERENCES cycles ${SET_NULL},
    coversFrom TEXT,
    coversTo TEXT,
    note TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE conditionLogs (
    date TEXT PRIMARY KEY,
    mood INTEGER,
    symptoms TEXT NOT NULL,
    temperature REAL,
    note TEXT NOT NULL
  ) STRICT`,

  'CREATE TABLE preferences (id TEXT PRIMARY KEY, value TEXT) STRICT',
  'CREATE TABLE drafts (id TEXT PRIMARY KEY, value TEXT) STRICT',
  'CREATE TABLE pendingOperations (id TEXT PRIMARY KEY, value TEXT) STRICT',

  // The iOS Keychain outlives an uninstall, so a new database clears encrypted storage.
  "INSERT INTO pendingOperations (id) VALUES ('replaceSecureSettings')",
];

/**
 * MIGRATIONS[n] upgrades `user_version` n to n + 1. Never edit a released entry.
 * Each string is one statement, because nitro-sqlite ignores any after the first.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [VERSION_1];
