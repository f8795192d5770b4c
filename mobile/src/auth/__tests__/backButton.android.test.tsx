import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { enterText, pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

it('returns from account creation to sign-in with the typed email', async () => {
  await launchApp(server);
  await pressButton('Create an account');
  await enterText('Email', 'mina@example.com');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  await screen.findByRole('button', { name: 'Browse matches as a guest' });
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mina@example.com');
});
