import { act, screen } from '@testing-library/react-native';

import { createPlayer } from '../../../../server/testing/factories/players';
import { buildRecord, buildSamples, countServerRows } from '../../../../server/testing/factories/records';
import { pressButton, returnToForeground } from '../../../testing/actions';
import { createHeadlessPhone } from '../../../testing/headlessPhone';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';
import { launchWithWatch, openReports, openReportSync } from './syncActions';

const server = setUpServer();
const HEART_RATE_CHART = { name: /^Heart rate chart/ };

it('keeps a record in the inbox while the database is full, and imports it later', async () => {
  const { watch, services } = await launchWithWatch(server, await createPlayer(server));
  await openReportSync();
  await screen.findByText('No records yet');
  const database = await services.openRecordDatabase();
  await database.execAsync('PRAGMA max_page_count = 1');

  await act(async () => watch.addRecord({ record: buildRecord(), samples: buildSamples(5400) }));
  await screen.findByText(/^1 watch record couldn’t be saved yet/);
  expect(await watch.gateway.listInboxEntryIds()).toHaveLength(1);
  await database.execAsync('PRAGMA max_page_count = 100000');
  await returnToForeground();

  expect(await screen.findByText('1 synced')).toBeOnTheScreen();
  expect(await watch.gateway.listInboxEntryIds()).toEqual([]);
});

it('recovers the samples from the watch after a reinstall with consent off', async () => {
  const player = await createPlayer(server);
  const previousInstall = createHeadlessPhone(server, player);
  const record = await previousInstall.receiveRecord();
  await previousInstall.synchronize();
  await launchApp(server, {
    player,
    device: createTestDevice(server, { watchGateway: previousInstall.watch.gateway }),
  });
  await openReports();
  await pressButton(/1 goal/);
  await screen.findByRole('heading', { name: 'Segment 1' });

  await act(async () => previousInstall.watch.resendRecord(record.id));

  expect(await screen.findByRole('img', HEART_RATE_CHART)).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Synced · Health data not uploaded' });
  expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
});
