import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackParamList } from './routes';

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/'), 'nearpost://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Matches: '', Map: 'map', Team: 'team', Activity: 'activity', Profile: 'profile' } },
      Notifications: 'notifications',
      MatchDetail: 'matches/:matchId',
      ChatRoom: 'matches/:matchId/chat',
      Formation: 'matches/:matchId/formation',
      TeamDetail: 'teams/:teamId',
      TeamApplicants: 'teams/:teamId/applicants',
      SentOffers: 'teams/:teamId/offers',
      Offer: 'offers/:offerId',
      MatchReport: 'reports/:recordId',
      PlayerProfile: 'players/:userId',
    },
  },
};
