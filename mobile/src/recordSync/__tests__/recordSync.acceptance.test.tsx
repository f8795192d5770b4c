import { MINUTE_MS } from '@nearpost/domain';
import { act, screen } from '@testing-library/react-native';

import { createPlayer } from '../../../../server/testing/factories/players';
import { buildRecord, buildSamples, countServerRows } from '../../../../server/testing/factories/records';
import { filterRequests } from '../../../../server/testing/interceptors';
import kotlinPayload from '../../../../wear/fixtures/offline-recording-payload.json';
import { pressButton } from '../../../testing/actions';
import { setUpServer } from '../../../testing/setUpServer';
import { launchWithWatch, openReports } from './syncActions';

const server = setUpServer();

async function expectTwoSegmentsAndOneGoal() {
  expect(await screen.findAllByRole('heading', { name: /^Segment \d/ })).toHaveLength(2);
  expect(screen.getByLabelText('1 goal')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^(Pending|Synced)/ })).toBeOnTheScreen();
}

/** Returns a function that lists the parsed bodies of the requests that the server has received since. */
function captureRequestBodies() {
  const requests: { body?: unknown }[] = [];
  server.setInterceptor((request, _response, next) => {
    requests.push(request as { body?: unknown });
    next();
  });
  return () => requests.flatMap(({ body }) => body ?? []);
}

describe('check 9', () => {
  it('shows a recording from a disconnected watch after it reconnects', async () => {
    const { watch } = await launchWithWatch(server, await createPlayer(server));
    await openReports();
    await act(async () => watch.setSwitches({ isConnected: false }));
    const startMs = Date.now();
    watch.startRecording(null, startMs);
    watch.applyAction('goal', startMs + 14 * MINUTE_MS);
    watch.applyAction('break', startMs + 45 * MINUTE_MS);
    watch.applyAction('next_segment', startMs + 55 * MINUTE_MS);
    watch.applyAction('end', startMs + 100 * MINUTE_MS);
    await screen.findByRole('heading', { name: 'No reports yet' });

    await act(async () => watch.setSwitches({ isConnected: true }));
    await pressButton(/1 goal/);

    await expectTwoSegmentsAndOneGoal();
  });

  it('shows the same recording from the payload that the Kotlin recorder produces', async () => {
    const player = await createPlayer(server);
    const { watch } = await launchWithWatch(server, player);
    await openReports();

    await act(async () => watch.addInboxEntry(JSON.stringify({ ...kotlinPayload, ownerId: player.id })));
    await pressButton(/1 goal/);

    await expectTwoSegmentsAndOneGoal();
  });
});

describe('check 10', () => {
  async function syncRecordWithoutConsent() {
    const { watch } = await launchWithWatch(server, await createPlayer(server));
    const getRequestBodies = captureRequestBodies();
    const record = buildRecord();
    await openReports();
    await act(async () => watch.addRecord({ record, samples: buildSamples() }));
    await pressButton(/1 goal/);
    await screen.findByRole('button', { name: 'Synced · Health data not uploaded' });
    return { record, getRequestBodies };
  }

  it('sends the events and nothing else', async () => {
    const { record, getRequestBodies } = await syncRecordWithoutConsent();

    expect(getRequestBodies()).toEqual([record]);
    expect(filterRequests(server, /samples/)).toEqual([]);
  });

  it('stores the events and no samples on the server', async () => {
    const { record } = await syncRecordWithoutConsent();

    expect((await server.pool.query('SELECT events FROM records')).rows).toEqual([{ events: record.events }]);
    expect((await countServerRows(server)).sampleSeries).toBe(0);
  });

  it('shows the heart rate from the local copy', async () => {
    await syncRecordWithoutConsent();

    expect(await screen.findByRole('img', { name: /^Heart rate chart/ })).toBeOnTheScreen();
  });
});
