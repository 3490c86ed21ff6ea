import { group } from 'd3-array';
import { hasSymptomsOrNote } from '../../domain/condition/conditionRules';
import type { ConditionLog } from '../../domain/records/conditionLog';
import type { Cycle } from '../../domain/records/cycle';
import type { Medication } from '../../domain/records/medication';
import type { Expense } from '../../domain/records/money';
import type {
  EmbryoEntry,
  Prescription,
  Visit,
} from '../../domain/records/visit';
import type { SearchEntry } from '../../domain/search/searchIndex';
import type { Tables } from '../../services/storage/repository';
import { formatSymptoms } from '../condition/formatCondition';
import { joinParts, type Formatter } from '../localisation/formatter';

export const SEARCHED_TABLES = [
  'cycles',
  'visits',
  'embryoEntries',
  'prescriptions',
  'medications',
  'expenses',
  'conditionLogs',
] as const;

const createCycleEntry = (
  { formatCycleTitle }: Formatter,
  cycle: Cycle,
): SearchEntry => ({
  kind: 'cycle',
  recordKey: cycle.id,
  date: cycle.startDate,
  title: formatCycleTitle(cycle),
  subtitle: '',
  details: [cycle.note],
});

const createVisitEntry = (
  { t, formatProcedure, formatEmbryo }: Formatter,
  visit: Visit,
  embryos: readonly EmbryoEntry[] = [],
  prescriptions: readonly Prescription[] = [],
): SearchEntry => ({
  kind: 'visit',
  recordKey: visit.id,
  date: visit.date,
  title: t(`vocabulary.visitType.${visit.visitType}`),
  subtitle: visit.clinic,
  details: [
    joinParts(...visit.procedures.map(formatProcedure)),
    visit.results,
    visit.follicleResults,
    ...embryos.map(formatEmbryo),
    ...prescriptions.map(({ name }) => name),
    visit.note,
  ],
});

const createMedicationEntry = (
  { t, formatDose }: Formatter,
  medication: Medication,
): SearchEntry => ({
  kind: 'medication',
  recordKey: medication.id,
  date: medication.startDate,
  title: medication.name,
  subtitle: joinParts(
    formatDose(medication.dose, medication.unit),
    t(`vocabulary.route.${medication.route}`),
  ),
  details: [],
});

const createExpenseEntry = (
  { t, formatMoney }: Formatter,
  expense: Expense,
): SearchEntry => ({
  kind: 'expense',
  recordKey: expense.id,
  date: expense.date,
  title: formatMoney(expense.amount),
  subtitle: joinParts(
    t(`vocabulary.category.${expense.category}`),
    expense.payee,
  ),
  details: [
    expense.coverage ? t(`vocabulary.coverage.${expense.coverage}`) : '',
    expense.note,
  ],
});

const createConditionEntry = (
  { t }: Formatter,
  log: ConditionLog,
): SearchEntry => ({
  kind: 'condition',
  recordKey: log.date,
  date: log.date,
  title: t('search.condition'),
  subtitle: formatSymptoms(t, log.symptoms),
  details: [log.note],
});

export const readSearchEntries = async (
  tables: Tables<(typeof SEARCHED_TABLES)[number]>,
  formatter: Formatter,
): Promise<SearchEntry[]> => {
  const [cycles, visits, embryos, prescriptions, medications, expenses, logs] =
    await Promise.all([
      tables.cycles.list(),
      tables.visits.list(),
      tables.embryoEntries.list({ orderBy: ['sortIndex'] }),
      tables.prescriptions.list({ orderBy: ['sortIndex'] }),
      tables.medications.list(),
      tables.expenses.list(),
      tables.conditionLogs.list(),
    ]);
  const embryosByVisit = group(embryos, ({ visitId }) => visitId);
  const prescriptionsByVisit = group(prescriptions, ({ visitId }) => visitId);
  return [
    ...cycles.map(cycle => createCycleEntry(formatter, cycle)),
    ...visits.map(visit =>
      createVisitEntry(
        formatter,
        visit,
        embryosByVisit.get(visit.id),
        prescriptionsByVisit.get(visit.id),
      ),
    ),
    ...medications.map(medication =>
      createMedicationEntry(formatter, medication),
    ),
    ...expenses.map(expense => createExpenseEntry(formatter, expense)),
    ...logs
      .filter(hasSymptomsOrNote)
      .map(log => createConditionEntry(formatter, log)),
  ];
};
