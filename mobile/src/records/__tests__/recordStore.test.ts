import type { RecordDatabase } from '@/services';

import { createRecordDatabaseOpener } from '../../../testing/sqlJsRecordDatabase';
import { RecordStore } from '../store/recordStore';

const insertRow = (database: RecordDatabase, id: string) =>
  database.runAsync('INSERT INTO deleted_records VALUES (?)', [id]);
const selectRows = (database: RecordDatabase) => database.getAllAsync('SELECT id FROM deleted_records', []);

async function insertRowAndFail(database: RecordDatabase) {
  await insertRow(database, 'uncommitted');
  throw new Error('disk full');
}

describe('RecordStore', () => {
  it('hides a failing transaction from a concurrent read', async () => {
    const store = new RecordStore(createRecordDatabaseOpener());

    const [, read] = await Promise.allSettled([store.write(insertRowAndFail), store.read(selectRows)]);

    expect(read).toEqual({ status: 'fulfilled', value: [] });
  });

  it('commits a write that is concurrent with a failing one', async () => {
    const store = new RecordStore(createRecordDatabaseOpener());

    await Promise.allSettled([
      store.write(insertRowAndFail),
      store.write((database) => insertRow(database, 'committed')),
    ]);

    expect(await store.read(selectRows)).toEqual([{ id: 'committed' }]);
  });

  it('keeps the rows of a database that is already migrated', async () => {
    const openDatabase = createRecordDatabaseOpener();
    await new RecordStore(openDatabase).write((database) => insertRow(database, 'committed'));

    expect(await new RecordStore(openDatabase).read(selectRows)).toEqual([{ id: 'committed' }]);
  });

  it('refuses a database from a newer release', async () => {
    const openDatabase = createRecordDatabaseOpener();
    await (await openDatabase()).execAsync('PRAGMA user_version = 999');

    await expect(new RecordStore(openDatabase).read(selectRows)).rejects.toThrow('version 999');
  });

  it('opens the database again after a failure', async () => {
    const store = new RecordStore(
      jest.fn(createRecordDatabaseOpener()).mockRejectedValueOnce(new Error('locked')),
    );

    await expect(store.read(selectRows)).rejects.toThrow('locked');

    expect(await store.read(selectRows)).toEqual([]);
  });
});
