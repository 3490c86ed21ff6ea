import { expect, test } from '@jest/globals';
import { createKoyoriDriver } from './simulation/koyoriDriver';
import { createPlainRepeatDriver } from './simulation/plainRepeatDriver';
import { PHONES, runScenario } from './simulation/runScenario';

const SEEDS = [1, 2, 3];

test.each(Object.entries(PHONES))(
  'every simulated dose rings once and nothing else does, on %s',
  async (_, phone) => {
    for (const seed of SEEDS) {
      const { dueCount, failures } = await runScenario({
        seed,
        phone,
        createDriver: createKoyoriDriver,
      });
      expect(dueCount).toBeGreaterThan(0);
      expect(failures).toEqual([]);
    }
  },
);

test('the simulation detects the failures of one plain repeat for each time', async () => {
  const failureTypes = new Set();
  for (const seed of SEEDS) {
    const { failures } = await runScenario({
      seed,
      phone: PHONES.iOS,
      createDriver: createPlainRepeatDriver,
    });
    failures.forEach(({ type }) => failureTypes.add(type));
  }
  expect([...failureTypes]).toEqual(
    expect.arrayContaining(['notDue', 'afterLogged']),
  );
});
