import { listScheduledDoses } from '../../src/domain/doses/schedule';
import {
  regimenSchema,
  type Medication,
} from '../../src/domain/records/medication';
import type { Visit } from '../../src/domain/records/visit';
import {
  MINUTE_MS,
  toInstant,
  toLocalDate,
} from '../../src/shared/dates/localDate';
import {
  buildDoseLog,
  buildMedication,
  buildPrescription,
} from '../../test/support/records';
import {
  getDateOfDay,
  getNextId,
  type CycleContext,
  type LogContext,
} from './context';
import { addExpense } from './visits';

const addDoseLogs = (
  { records, random, now }: LogContext,
  medication: Medication,
): void => {
  const today = toLocalDate(now);
  // Today's evening dose stays pending at any hour, so there is always one to log.
  const cutoff = Math.min(now.getTime(), toInstant(today, '12:00').getTime());
  const omissionProbability = medication.times.length > 1 ? 0.02 : 0;
  const range = { from: medication.startDate, to: today };

  for (const dose of listScheduledDoses(medication, range)) {
    const dueTimestamp = Date.parse(dose.scheduledAt);
    if (dueTimestamp > cutoff || random.getBoolean(omissionProbability))
      continue;
    const delayMs = random.getInteger(0, 9) * MINUTE_MS;
    const loggedAt = new Date(
      Math.min(dueTimestamp + delayMs, cutoff),
    ).toISOString();
    const isSkipped = random.getBoolean(omissionProbability);
    records.doseLogs.push(
      buildDoseLog({
        ...dose,
        status: isSkipped ? 'skipped' : 'taken',
        takenAt: isSkipped ? null : loggedAt,
        loggedAt,
      }),
    );
  }
};

type CourseOptions = Partial<Medication> &
  Pick<Medication, 'name' | 'dose' | 'unit' | 'route' | 'times'> & {
    firstDay: number;
    lastDay: number;
    price: number;
    doseChange?: { day: number; dose: number };
  };

/** Adds a medication prescribed at `visit`, with its dose logs and its pharmacy bill. */
export const addCourse = (
  context: CycleContext,
  visit: Visit,
  { firstDay, lastDay, price, doseChange, ...fields }: CourseOptions,
): void => {
  const { records, text, cycle } = context;
  const medication = buildMedication({
    id: getNextId(context, 'medications'),
    startDate: getDateOfDay(context, firstDay),
    endDate: getDateOfDay(context, lastDay),
    cycleId: cycle.id,
    createdAt: visit.createdAt,
    ...fields,
  });
  if (doseChange) {
    const untilDate = getDateOfDay(context, doseChange.day - 1);
    medication.pastRegimens = [
      { ...regimenSchema.parse(medication), untilDate },
    ];
    medication.dose = doseChange.dose;
  }
  records.medications.push(medication);
  addDoseLogs(context, medication);

  records.prescriptions.push(
    buildPrescription({
      id: getNextId(context, 'prescriptions'),
      visitId: visit.id,
      sortIndex: records.prescriptions.filter(
        ({ visitId }) => visitId === visit.id,
      ).length,
      name: fields.name,
      dose: fields.dose,
      unit: fields.unit,
      route: fields.route,
      medicationId: medication.id,
    }),
  );
  addExpense(context, {
    date: visit.date,
    visitId: visit.id,
    amount: price,
    category: 'medication',
    payee: text.pharmacy,
    coverage: 'insured',
  });
};

export const addTriggerShot = (
  context: CycleContext,
  visit: Visit,
  day: number,
): void => {
  const time = '21:30';
  addCourse(context, visit, {
    name: context.text.ovidrel,
    dose: 250,
    unit: 'µg',
    route: 'injection',
    frequency: 'once',
    times: [time],
    onceAt: toInstant(getDateOfDay(context, day), time).toISOString(),
    firstDay: day,
    lastDay: day,
    price: 870,
  });
};
