import { expect, test } from '@jest/globals';
import { createScheduleDraft } from '../../src/features/medications/scheduleDraft';
import {
  BLANK_VALUES,
  buildCostLine,
  buildEmbryoRow,
  buildPrescriptionRow,
  visitFormSchema,
} from './visitFormDriver';

const parseValues = edits =>
  visitFormSchema.safeParse({ ...BLANK_VALUES, ...edits });
const buildEggs = fields => ({ eggs: { ...BLANK_VALUES.eggs, ...fields } });
const SCHEDULE = createScheduleDraft('2027-04-20');

test.each([
  [
    'costLines.0.amount',
    'notInteger',
    { costLines: [buildCostLine({ amount: '1.5' })] },
  ],
  [
    'costLines.0.amount',
    'negative',
    { costLines: [buildCostLine({ amount: '-5' })] },
  ],
  [
    'costLines.0.amount',
    'notNumber',
    { costLines: [buildCostLine({ amount: '1e3' })] },
  ],
  [
    'costLines.0.amount',
    'outOfRange:1:9999999',
    { costLines: [buildCostLine({ amount: '10000000' })] },
  ],
  ['clinic', 'tooLong:0:100', { clinic: 'あ'.repeat(101) }],
  ['note', 'tooLong:0:10000', { note: 'a'.repeat(10_001) }],
  [
    'eggs.eggsRetrieved',
    'outOfRange:0:99',
    buildEggs({ eggsRetrieved: '100' }),
  ],
  [
    'eggs.eggsMature',
    'More than retrieved',
    buildEggs({ eggsRetrieved: '3', eggsMature: '4' }),
  ],
  [
    'embryos.0.dayStage',
    'outOfRange:1:7',
    { embryos: [buildEmbryoRow({ dayStage: '8' })] },
  ],
  [
    'embryos.0.count',
    'outOfRange:1:30',
    { embryos: [buildEmbryoRow({ count: '0' })] },
  ],
  [
    'embryos.0.grade',
    'tooLong:0:20',
    { embryos: [buildEmbryoRow({ grade: 'A'.repeat(21) })] },
  ],
  [
    'prescriptions.0.name',
    'required',
    { prescriptions: [buildPrescriptionRow({ dose: '1' })] },
  ],
  [
    'prescriptions.0.dose',
    'ambiguousSeparator',
    { prescriptions: [buildPrescriptionRow({ name: 'hCG', dose: '5.000' })] },
  ],
  [
    'prescriptions.0.dose',
    'Enter the dose to add this to Meds',
    {
      prescriptions: [
        buildPrescriptionRow({ name: 'hCG', schedule: SCHEDULE }),
      ],
    },
  ],
  [
    'prescriptions.0.schedule',
    'endBeforeStart',
    {
      prescriptions: [
        buildPrescriptionRow({
          name: 'hCG',
          dose: '1',
          schedule: { ...SCHEDULE, endDate: '2027-04-19' },
        }),
      ],
    },
  ],
])('%s is rejected with %p', (path, message, edits) => {
  const issues = parseValues(edits).error.issues.map(issue => [
    issue.path.join('.'),
    issue.message,
  ]);
  expect(issues).toEqual([[path, message]]);
});

test('a date and a type are enough', () => {
  expect(parseValues({}).success).toBe(true);
});

test('a count of 0 eggs differs from no count', () => {
  expect(parseValues(buildEggs({ eggsRetrieved: '０' })).data.eggs).toEqual({
    eggsRetrieved: 0,
    eggsMature: null,
    eggsFertilised: null,
  });
});

test('a blank prescription row is dropped', () => {
  expect(
    parseValues({ prescriptions: [buildPrescriptionRow()] }).data.prescriptions,
  ).toEqual([]);
});

test('a typed procedure that names a standard one is stored as its key', () => {
  expect(
    parseValues({ typedProcedure: 'hormone TEST' }).data.procedures,
  ).toEqual(['hormoneTest']);
});
