import { buildCycle } from '../support/records';

export const MARCH_CYCLE = buildCycle({
  id: 'march',
  number: 1,
  startDate: '2027-03-01',
  endDate: '2027-03-28',
  treatmentType: 'IUI',
  outcome: 'negative',
});

/** Open from 10 April. Its id is the default cycleId of buildVisit. */
export const OPEN_CYCLE = buildCycle({ number: 2 });

export const CYCLES = [MARCH_CYCLE, OPEN_CYCLE];
