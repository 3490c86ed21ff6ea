import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { getCycleDay } from '../../src/domain/cycles/cycleDay';
import { findCycleError } from '../../src/domain/cycles/cycleValidation';
import { shiftDate } from '../../src/shared/dates/localDate';
import { buildCycle } from '../support/records';
import {
  buildAppointment,
  createVisitTestApp,
  openForm,
  submitForm,
} from './visitFormDriver';

const listCycles = app =>
  app.repository.cycles.list({ orderBy: ['startDate'] });

test('a visit is assigned to the cycle that contains its date', async () => {
  const app = await createVisitTestApp();
  await submitForm(app, { date: '2027-03-20' });
  expect(await app.repository.visits.list()).toMatchObject([
    { cycleId: 'march' },
  ]);
});

test('a scan on DAY 43 saves in an open cycle with a positive outcome', async () => {
  const app = await createVisitTestApp({
    cycles: [buildCycle({ startDate: '2027-03-09', outcome: 'positive' })],
  });
  const { cycle } = await submitForm(app, { date: '2027-04-20' });
  expect(getCycleDay(cycle, '2027-04-20')).toBe(43);
});

test('a date in no cycle is refused with two fixes', async () => {
  const app = await createVisitTestApp();
  const { error } = await submitForm(app, { date: '2027-04-03' });
  expect(error).toMatchObject({
    code: 'noCycle',
    fixes: [{ type: 'extend' }, { type: 'start' }],
  });
  expect(await app.repository.visits.count()).toBe(0);
});

test('extending the previous cycle makes 3 April its DAY 34', async () => {
  const app = await createVisitTestApp();
  const { cycle } = await submitForm(app, {
    date: '2027-04-03',
    cycleFix: 'extend',
  });
  expect(getCycleDay(cycle, '2027-04-03')).toBe(34);
  expect(await app.repository.cycles.get('march')).toMatchObject({
    endDate: '2027-04-03',
  });
});

test('starting a cycle between two others ends it and renumbers the later one', async () => {
  const app = await createVisitTestApp();
  await submitForm(app, { date: '2027-04-03', cycleFix: 'start' });
  expect(await listCycles(app)).toMatchObject([
    { id: 'march', number: 1 },
    {
      number: 2,
      treatmentType: 'other',
      startDate: '2027-04-03',
      endDate: '2027-04-03',
    },
    { id: 'cycle', number: 3 },
  ]);
});

test('starting the first cycle leaves it open', async () => {
  const app = await createVisitTestApp({ cycles: [] });
  await submitForm(app, { cycleFix: 'start' });
  expect(await listCycles(app)).toMatchObject([
    { startDate: '2027-04-20', endDate: null, outcome: 'ongoing' },
  ]);
});

test('a date before the origin cycle is refused with an offer to move', async () => {
  const app = await createVisitTestApp();
  const { error } = await submitForm(
    app,
    { date: '2027-03-20' },
    { cycleId: 'cycle' },
  );
  expect(error).toMatchObject({
    code: 'beforeCycle',
    fixes: [{ type: 'move', cycle: { id: 'march' } }],
  });
});

test('accepting the move saves the visit in the earlier cycle', async () => {
  const app = await createVisitTestApp();
  await submitForm(
    app,
    { date: '2027-03-20', cycleFix: 'move' },
    { cycleId: 'cycle' },
  );
  expect(await app.repository.visits.list()).toMatchObject([
    { cycleId: 'march' },
  ]);
});

test('a form opened from an ended cycle defaults to its last day', async () => {
  const { initialValues } = await openForm(await createVisitTestApp(), {
    cycleId: 'march',
  });
  expect(initialValues.date).toBe('2027-03-28');
});

test('no sequence of fixes leaves an invalid cycle', async () => {
  const fix = fc.constantFrom(null, 'move', 'extend', 'start');
  const request = fc.record({
    dayOffset: fc.nat(90),
    cycleFix: fix,
    appointmentOffset: fc.nat(70),
    appointmentFix: fix,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(request, { minLength: 3, maxLength: 6 }),
      async requests => {
        const app = await createVisitTestApp();
        app.device.now = new Date('2027-01-15T12:00');
        for (const {
          dayOffset,
          cycleFix,
          appointmentOffset,
          appointmentFix,
        } of requests) {
          const date = shiftDate('2027-01-15', dayOffset);
          const appointment = buildAppointment({
            date: shiftDate(date, appointmentOffset),
            cycleFix: appointmentFix,
          });
          await submitForm(app, { date, cycleFix, appointment });
        }
        const cycles = await listCycles(app);
        const visits = await app.repository.visits.list();
        for (const [index, cycle] of cycles.entries()) {
          expect(findCycleError(cycle, cycles, visits)).toBeNull();
          expect(cycle.number).toBe(index + 1);
        }
      },
    ),
    { numRuns: 30 },
  );
});
