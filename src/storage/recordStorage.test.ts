import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { buildProgressRecords, buildSeenProgress } from '../../tests/support/builders';
import { loadTestStore } from '../../tests/support/testServices';
import { loadRecords, writeRecords } from './recordStorage';

const RECORDS = buildProgressRecords(
  buildSeenProgress({ itemId: 'q1-001' }),
  buildSeenProgress({ itemId: 'q1-002' }),
);
const onError = jest.fn();

function createFilledStore() {
  const store = createMemoryStore();
  writeRecords(store, RECORDS, onError);
  return store;
}

/** Returns a view of `store` in which `set` throws for every key except the pending batch. */
function failRecordWrites(store) {
  return {
    ...store,
    set(key, value) {
      if (key !== 'pendingBatch') throw new Error('storage is full');
      store.set(key, value);
    },
  };
}

function loadProgressIds(store) {
  return Object.keys(loadRecords(store, onError).records.progress);
}

beforeEach(() => {
  onError.mockClear();
});

it('stores one key per record, and the schema version', () => {
  expect(createFilledStore().getAllKeys()).toEqual([
    'progress/q1-001',
    'progress/q1-002',
    'schemaVersion',
  ]);
});

it('loads what was written', () => {
  expect(loadRecords(createFilledStore(), onError).records.progress).toEqual(RECORDS.progress);
});

it('deletes a record that is written as null', () => {
  const store = createFilledStore();

  writeRecords(store, { progress: { 'q1-001': null } }, onError);

  expect(loadProgressIds(store)).toEqual(['q1-002']);
});

describe.each(['{"itemId":', '{"itemId":7}'])('the invalid record %s', (json) => {
  function createCorruptStore() {
    const store = createFilledStore();
    store.set('progress/q1-001', json);
    return store;
  }

  it('does not stop the others from loading', () => {
    expect(loadProgressIds(createCorruptStore())).toEqual(['q1-002']);
  });

  it('is kept in quarantine', () => {
    const store = createCorruptStore();

    loadRecords(store, onError);

    expect(store.getString('quarantine/progress/q1-001')).toBe(json);
  });

  it('is reported once', () => {
    const store = createCorruptStore();

    loadRecords(store, onError);
    loadRecords(store, onError);

    expect(onError.mock.calls).toEqual([
      [new Error('Stored value of key progress/q1-001 does not match its schema')],
    ]);
  });

  it('is not queued for upload', () => {
    const { store } = loadTestStore({ keyValueStore: createCorruptStore() });

    expect(store.getState().records.unpushed.size).toBe(0);
  });
});

describe('a batch that was committed but not applied', () => {
  function createInterruptedStore() {
    const store = createMemoryStore();
    writeRecords(failRecordWrites(store), RECORDS, onError);
    return store;
  }

  it('loads whole while the device is still full', () => {
    expect(loadProgressIds(failRecordWrites(createInterruptedStore()))).toEqual([
      'q1-001',
      'q1-002',
    ]);
  });

  it('is completed by the next save', () => {
    const store = createInterruptedStore();

    writeRecords(store, buildProgressRecords(buildSeenProgress({ itemId: 'q1-003' })), onError);

    expect(loadProgressIds(store)).toEqual(['q1-001', 'q1-002', 'q1-003']);
  });
});

it('leaves data of a newer schema version untouched', () => {
  const store = createMemoryStore(
    new Map([
      ['schemaVersion', '2'],
      ['progress/q1-001', '[]'],
    ]),
  );

  expect(loadRecords(store, onError)).toEqual({ status: 'newerVersion' });
  expect(store.getAllKeys()).toEqual(['schemaVersion', 'progress/q1-001']);
});
