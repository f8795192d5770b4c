import { HOUR_MS, type SampleSeries } from '@nearpost/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { FULL_MATCH_SCRIPT, generateRecord } from '../../../../dev/watch/generator/generateRecord';
import { generateSamples } from '../../../../dev/watch/generator/generateSamples';
import { createMatch, getInstantAfter } from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { countServerRows, createRecord } from '../../../../server/testing/factories/records';
import { enterText, pressButton, pressControl, returnToForeground } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';

const server = setUpServer();

const RECORD = generateRecord({
  id: '77777777-0000-4000-8000-000000000000',
  matchId: null,
  script: FULL_MATCH_SCRIPT,
  startMs: Date.parse('2026-05-02T10:00:00Z'),
});
const ALL_SAMPLES = generateSamples(RECORD, { hasGps: true, hasHeartRateSensor: true });

type ReportOptions = { player?: TestPlayer; ownerId?: string | null; samples?: SampleSeries };

/** Delivers a record from the watch, and opens its report. */
async function openReport(options: ReportOptions = {}) {
  const { player = await createPlayer(server), ownerId = player.id, samples } = options;
  const device = createTestDevice(server);
  device.watch.addRecord({ record: RECORD, samples, ownerId });
  const app = await launchApp(server, { player, device, path: `/reports/${RECORD.id}` });
  await screen.findByRole('heading', { name: 'Segment 1' });
  return app;
}

async function chooseMenuItem(name: string) {
  await pressButton('Report options');
  await pressButton(name);
}

describe('content', () => {
  it('shows goals, assists and time played', async () => {
    await openReport();

    for (const label of ['2 goals', '1 assist', '82 minutes played']) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('lists the events with their minutes', async () => {
    await openReport();

    expect(screen.getAllByLabelText(/^Minute/).map((row) => row.props['aria-label'])).toEqual([
      'Minute 0: Kick-off',
      'Minute 14: Goal',
      'Minute 33: Assist',
      'Minute 41: Break · 8 min',
      'Minute 71: Goal',
      'Minute 82: Full time',
    ]);
  });

  it('hides the charts and distance with events only', async () => {
    await openReport();

    expect(screen.queryByRole('img')).toBeNull();
    expect(screen.queryByText(/km/)).toBeNull();
  });

  it('shows only the heart rate chart with heart rate only', async () => {
    await openReport({ samples: generateSamples(RECORD, { hasGps: false, hasHeartRateSensor: true }) });

    expect(screen.getByRole('img')).toHaveAccessibleName(/^Heart rate chart\. Average \d+, maximum \d+/);
    expect(screen.queryByText(/km/)).toBeNull();
  });

  it('shows only distance and the heat map with GPS only', async () => {
    await openReport({ samples: generateSamples(RECORD, { hasGps: true, hasHeartRateSensor: false }) });

    expect(screen.getByRole('img')).toHaveAccessibleName(/^Heat map/);
    expect(screen.getByLabelText(/^Distance: \d\.\d km$/)).toBeVisible();
  });

  it('labels the sprint count as an estimate', async () => {
    await openReport({ samples: ALL_SAMPLES });

    expect(screen.getByLabelText(/^Sprints \(est\.\): \d+$/)).toBeVisible();
  });

  it('shows the heat map of the selected segment', async () => {
    await openReport({ samples: ALL_SAMPLES });
    const matchSummary = screen.getByRole('img', { name: /^Heat map/ }).props['aria-label'];

    await pressControl('radio', '2nd');

    expect(screen.getByRole('img', { name: /^Heat map/ })).not.toHaveAccessibleName(matchSummary);
  });

  it.each([
    ['metric', '20 m'],
    ['us', '20 yd'],
  ])('labels the scale bar in the %s measurement system', async (measurementSystem, expectedLabel) => {
    const getLocalesSpy = jest
      .spyOn(jest.requireMock('expo-localization'), 'getLocales')
      .mockReturnValue([{ languageTag: 'en-GB', measurementSystem }]);

    await openReport({ samples: ALL_SAMPLES });
    getLocalesSpy.mockRestore();

    expect(screen.getByRole('img', { name: /^Heat map/ })).toHaveTextContent(expectedLabel);
  });

  it('suggests Send again for a record restored without its samples', async () => {
    const player = await createPlayer(server);
    const record = await createRecord(player);

    await launchApp(server, { player, path: `/reports/${record.id}` });

    expect(await screen.findByText(/choose Send again on the watch/)).toBeVisible();
  });

  it('explains a link to a record that the phone lacks', async () => {
    await launchApp(server, { player: await createPlayer(server), path: `/reports/${RECORD.id}` });

    expect(await screen.findByText('This report isn’t on this phone')).toBeVisible();
  });
});

describe('actions', () => {
  it('shares the track as a GPX file', async () => {
    const app = await openReport({ samples: ALL_SAMPLES });

    await chooseMenuItem('Export GPX');

    await waitFor(() =>
      expect(app.services.fileSharer.sharedFiles).toMatchObject([
        { name: 'nearpost-2026-05-02.gpx', text: expect.stringContaining('<trkpt') },
      ]),
    );
  });

  it('offers no GPX export without GPS', async () => {
    await openReport({ samples: generateSamples(RECORD, { hasGps: false, hasHeartRateSensor: true }) });

    await pressButton('Report options');

    await screen.findByRole('button', { name: 'Delete report' });
    expect(screen.queryByText('Export GPX')).toBeNull();
  });

  it('links a record to a finished match', async () => {
    const player = await createPlayer(server);
    const match = await createMatch(server, player, { startAt: getInstantAfter(server, HOUR_MS) });
    server.clock.advanceTime(3 * HOUR_MS);
    await openReport({ player });

    await chooseMenuItem('Link to a match');
    await pressButton(match.stadium.name);

    await screen.findByText('Report linked');
    expect((await player.api.get(`/records/${RECORD.id}`)).body.matchId).toBe(match.id);
  });

  it('deletes a record after confirmation and leaves its report', async () => {
    await openReport();
    await screen.findByText('Synced');

    await chooseMenuItem('Delete report');
    await pressButton('Delete for good');

    expect(await screen.findByRole('tab', { name: 'My Activity' })).toBeVisible();
    expect(await countServerRows(server)).toMatchObject({ records: 0 });
  });

  it('keeps an owned record when its deletion is attempted offline', async () => {
    const app = await openReport();
    await app.setOnline(false);

    await chooseMenuItem('Delete report');
    await pressButton('Delete for good');
    await screen.findByText("You're offline");
    await pressButton('Keep report');

    expect(await screen.findByLabelText('2 goals')).toBeVisible();
  });

  it('uploads a record without an owner after the user adds it to their account', async () => {
    const player = await createPlayer(server);
    await openReport({ player, ownerId: null });

    await pressButton('Add to my account');

    await screen.findByText('Synced');
    expect((await player.api.get(`/records/${RECORD.id}`)).status).toBe(200);
  });
});

describe('an exported GPX file', () => {
  async function exportReport() {
    const player = await createPlayer(server);
    const { services } = await openReport({ player, samples: ALL_SAMPLES });
    await screen.findByText('Synced');
    await chooseMenuItem('Export GPX');
    const { sharedFiles } = services.fileSharer;
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    return { player, sharedFiles };
  }

  it('is deleted with its report', async () => {
    const { sharedFiles } = await exportReport();

    await chooseMenuItem('Delete report');
    await pressButton('Delete for good');

    await screen.findByText('Report deleted');
    expect(sharedFiles).toHaveLength(0);
  });

  it('is deleted when another phone deletes its report', async () => {
    const { player, sharedFiles } = await exportReport();

    await player.api.delete(`/records/${RECORD.id}`);
    await returnToForeground();

    await screen.findByText('This report isn’t on this phone');
    expect(sharedFiles).toHaveLength(0);
  });

  it('is deleted with the account', async () => {
    const { player, sharedFiles } = await exportReport();

    for (const name of [/^Synced/, 'Request account deletion', 'Delete my account']) await pressButton(name);
    await enterText('Password', player.password);
    await pressButton('Delete for good');

    await screen.findByText('Your account has been deleted');
    expect(sharedFiles).toHaveLength(0);
  });
});
