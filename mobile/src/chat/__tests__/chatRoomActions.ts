import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../testing/actions';
import type { ChatRow } from '../chatRows';

export function waitUntilJoined() {
  return waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());
}

export async function sendText(text: string) {
  await waitUntilJoined();
  await enterText('Message', text);
  await pressButton('Send');
}

/** Oldest first. Reads the list's data, because the list renders only the rows near its viewport. */
export function getListedBodies() {
  const rows: ChatRow[] = screen.getByLabelText('Conversation').props.data;
  return rows.flatMap((row) => ('message' in row ? row.message.body : [])).reverse();
}
