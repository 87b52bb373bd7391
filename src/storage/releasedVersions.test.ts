import { createMemoryStore } from '../../dev/fakes/memoryStore';
import schemaVersion1 from '../../tests/fixtures/schemaVersion1.json';
import { NOW } from '../../tests/support/builders';
import { loadTestStore } from '../../tests/support/testServices';
import { selectOverallTotals } from '../application/selectors/statistics';

// A fixture is the storage of a released version. Never edit one: migrate instead.
describe('the stored data of schema version 1', () => {
  function loadFixture() {
    const entries = Object.entries(schemaVersion1).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    const keyValueStore = createMemoryStore(new Map(entries));
    return loadTestStore({
      keyValueStore,
      clock: { now: () => NOW },
      records: { preferences: {} },
    });
  }

  it('loads every record of every collection', () => {
    const { records } = loadFixture().store.getState();

    expect(
      Object.fromEntries(Object.entries(records).map(([name, { size }]) => [name, size])),
    ).toEqual({
      progress: 5,
      sessions: 5,
      usage: 1,
      stats: 1,
      settings: 1,
      preferences: 1,
      reports: 1,
      entitlement: 1,
      pendingPurchase: 1,
      syncState: 1,
      unpushed: 13,
      unrestored: 0,
    });
  });

  it('keeps the totals', () => {
    expect(selectOverallTotals(loadFixture().store.getState())).toEqual({
      answerCount: 5,
      correctCount: 4,
      studySeconds: 120,
    });
  });

  it('keeps mastery and the schedule', () => {
    expect(loadFixture().store.getState().records.progress.get('q1-001')).toMatchObject({
      mastered: true,
      srStage: 3,
    });
  });
});
