import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { QueryObserver } from '@tanstack/react-query';
import { buildCycle } from '../support/records';
import { createTestApp } from '../support/testApp';

let app;
beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => app.queryClient.clear());

const QUERY_KEY = ['cycleCount'];

const getCachedCount = () => app.queryClient.getQueryData(QUERY_KEY);

const mountQuery = async ({ isHidden }) => {
  const observer = new QueryObserver(app.queryClient, {
    queryKey: QUERY_KEY,
    queryFn: () => app.repository.cycles.count(),
    meta: { sources: ['cycles'], isHidden: () => isHidden },
  });
  const unmountQuery = observer.subscribe(() => undefined);
  await observer.refetch();
  return unmountQuery;
};

/** Settles with the action, without waiting for the work queued behind it. */
const saveCycle = () =>
  app.actionQueue.runAction(({ repository }) =>
    repository.cycles.save(buildCycle()),
  );

test('an action settles after a visible query has refreshed', async () => {
  await mountQuery({ isHidden: false });
  await saveCycle();
  expect(getCachedCount()).toBe(1);
});

test('an action settles before a hidden query has refreshed', async () => {
  await mountQuery({ isHidden: true });
  await saveCycle();
  expect(getCachedCount()).toBe(0);
});

test('a hidden query has refreshed once the queue is idle', async () => {
  await mountQuery({ isHidden: true });
  await saveCycle();
  await app.actionQueue.waitUntilIdle();
  expect(getCachedCount()).toBe(1);
});

test('a query that a hidden tab shares with a visible screen counts as visible', async () => {
  await mountQuery({ isHidden: false });
  await mountQuery({ isHidden: true });
  await saveCycle();
  expect(getCachedCount()).toBe(1);
});

test('an unmounted query is evicted before the action settles', async () => {
  const unmountQuery = await mountQuery({ isHidden: true });
  unmountQuery();
  await saveCycle();
  expect(getCachedCount()).toBeUndefined();
});
