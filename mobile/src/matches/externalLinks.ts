import type { Coordinates, MatchSummary } from '@nearpost/domain';
import { createURL } from 'expo-linking';
import { Linking, Platform, Share } from 'react-native';

import { showErrorToast } from '@/lib/toasts';
import { getMatchTitle } from '@/matchCards';

import { formatStartDateTime } from './labels';

export function openDirections({ lat, lng }: Coordinates): void {
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  Linking.openURL(url).catch(() => showErrorToast('Couldn’t open a maps app.'));
}

export function shareMatch(match: MatchSummary): void {
  const message = `${getMatchTitle(match)}, ${formatStartDateTime(match)}\n${createURL(`matches/${match.id}`)}`;
  Share.share({ message }).catch(() => showErrorToast('Couldn’t share this match.'));
}
