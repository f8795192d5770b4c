import { screen, within } from '@testing-library/react-native';

import type { LocationPermission } from '@/services';

import { createFakeLocationProvider } from '../../../../dev/standIns/fakeLocationProvider';
import { createPlayer } from '../../../../server/testing/factories/players';
import { SEOUL } from '../../../../server/testing/factories/regions';
import { filterRequests } from '../../../../server/testing/interceptors';
import { enterText, pressButton, returnToForeground } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';

const server = setUpServer();
const getCalendarsSpy = jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars');

/** The device's position is in London, whatever its `timeZone`. */
function createDevice(permission: LocationPermission, timeZone = 'Europe/London') {
  getCalendarsSpy.mockReturnValue([{ timeZone, uses24hourClock: true }]);
  return createTestDevice(server, { locationProvider: createFakeLocationProvider(permission) });
}

async function openPickerWithSeoulSelected(permission: LocationPermission) {
  const player = await createPlayer(server, { homeRegion: SEOUL.id });
  await launchApp(server, { player, device: createDevice(permission) });
  await pressButton('Region: Seoul');
}

async function browseAsGuest(timeZone: string) {
  await launchApp(server, { device: createDevice('undetermined', timeZone) });
  await pressButton(/as a guest/);
}

async function findFirstRegionNames(sectionTitle: string, rowCount = 2) {
  await screen.findByRole('heading', { name: sectionTitle });
  const rows = await within(screen.getByLabelText('Choose a region')).findAllByLabelText(/, /);
  return rows.slice(0, rowCount).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('the region picker', () => {
  it('suggests the regions near the selected one without the location permission', async () => {
    await openPickerWithSeoulSelected('denied');

    expect(await findFirstRegionNames('Near Seoul')).toEqual(['Seoul', 'Incheon']);
  });

  it('suggests the regions near the device after the permission prompt', async () => {
    await openPickerWithSeoulSelected('undetermined');

    await pressButton('Find my nearest region');

    expect(await findFirstRegionNames('Nearest to you')).toEqual(['London', 'Slough']);
  });

  it('shows an error when requestPermission rejects', async () => {
    const device = createDevice('undetermined');
    device.services.locationProvider.requestPermission = () => Promise.reject(new Error('No activity'));
    await launchApp(server, { player: await createPlayer(server), device });
    await pressButton('Region: London');

    await pressButton('Find my nearest region');

    expect(await screen.findByText('Couldn’t turn on location. Try again.')).toBeOnTheScreen();
  });

  it('suggests the regions near the device after a blocked permission is granted in Settings', async () => {
    await openPickerWithSeoulSelected('blocked');

    await pressButton('Allow location in Settings');
    await returnToForeground();

    expect(await findFirstRegionNames('Nearest to you')).toEqual(['London', 'Slough']);
  });

  it('orders the suggestions by distance from the unrounded position', async () => {
    await openPickerWithSeoulSelected('granted');

    expect(await findFirstRegionNames('Nearest to you', 3)).toEqual(['London', 'Slough', 'Chelmsford']);
  });

  it('sends the position only rounded to 0.1°', async () => {
    await openPickerWithSeoulSelected('granted');

    await findFirstRegionNames('Nearest to you');

    const requestsWithLatitude = new Set(filterRequests(server, /51\.\d/));
    expect(requestsWithLatitude).toEqual(new Set(['GET /regions?lat=51.5&lng=-0.1']));
  });

  it('suggests the regions in the device’s time zone to a new user', async () => {
    await launchApp(server, { device: createDevice('undetermined', 'Asia/Calcutta') });
    await pressButton('Create an account');
    await enterText('Email', 'priya@example.com');
    await enterText('Password', 'correct horse battery');
    await pressButton('Create account');

    await pressButton(/^Home region/);

    expect(await findFirstRegionNames('In your time zone')).toEqual(['Mumbai', 'Delhi']);
  });
});

describe('a guest', () => {
  it.each([
    ['Europe/London', 'London'],
    ['Asia/Calcutta', 'Mumbai'],
  ])('in %s starts on its largest region, %s', async (timeZone, expectedName) => {
    await browseAsGuest(timeZone);

    expect(await screen.findByRole('button', { name: `Region: ${expectedName}` })).toBeOnTheScreen();
  });

  it('in a time zone without a region starts on the picker, with the largest cities', async () => {
    await browseAsGuest('Antarctica/Troll');

    expect(await findFirstRegionNames('Largest cities')).toEqual(['Shanghai', 'Istanbul']);
  });
});
