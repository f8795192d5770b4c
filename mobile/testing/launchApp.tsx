import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';

import type { TestPlayer } from '../../server/testing/factories/players';
import type { TestServer } from '../../server/testing/testServer';
import { createTestDevice, type TestDevice } from './testDevice';

type LaunchOptions = {
  /** Starts signed in as this player. */
  player?: TestPlayer;
  /** A deep link path that launches the app, such as `/matches/<id>`. */
  path?: string;
  device?: TestDevice;
};

/** Renders the whole app against `server`, and waits for its first screen. */
export async function launchApp(
  server: TestServer,
  { player, path, device = createTestDevice(server) }: LaunchOptions = {},
) {
  const { services } = device;
  if (player) {
    const { tokens, accessToken, api, password, ...user } = player;
    await services.tokenStore.saveSession({ ...tokens, user });
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `nearpost:/${path}` : null);
  await renderAsync(<App services={services} />);
  await screen.findAllByRole('button');

  return {
    ...device,
    setOnline: (isOnline: boolean) =>
      act(async () => services.connectivityMonitor.store.setState({ isOnline })),
    /** Ends the app and launches it again with what the device has stored. */
    async restartApp(options: Pick<LaunchOptions, 'player' | 'path'> = {}) {
      await screen.unmountAsync();
      await launchApp(server, { ...options, device });
    },
  };
}
