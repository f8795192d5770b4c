import { type Coordinates, getMatchTitle, type MatchSummary } from '@nearpost/domain';
import { Linking, Platform, Share } from 'react-native';

import { showErrorToast } from '@/lib/toasts';

import { formatStartDateTime } from './labels';

export function openDirections({ lat, lng }: Coordinates): void {
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  Linking.openURL(url).catch(() => showErrorToast('Couldn’t open a maps app.'));
}

/** Shares the server's page for the match, which opens the app. */
export function shareMatch(match: MatchSummary, apiUrl: string): void {
  const message = `${getMatchTitle(match)}, ${formatStartDateTime(match)}\n${apiUrl}/share/matches/${match.id}`;
  Share.share({ message }).catch(() => showErrorToast('Couldn’t share this match.'));
}
