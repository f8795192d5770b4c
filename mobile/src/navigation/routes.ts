import type { Sport } from '@nearpost/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Matches: undefined;
  Map: undefined;
  Team: undefined;
  Activity: { section?: 'matches' | 'reports' } | undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: { returnTab: keyof TabParamList };
  Notifications: undefined;

  MatchDetail: { matchId: string };
  ManageMatch: { matchId: string };
  /** `date` is `YYYY-MM-DD`. `templateMatchId` prefills the form for "Host again". */
  CreateMatch: { date?: string; homeTeamId?: string; templateMatchId?: string } | undefined;
  EditMatch: { matchId: string };
  ChatRoom: { matchId: string };
  Formation: { matchId: string };

  TeamDetail: { teamId: string };
  CreateTeam: { sport?: Sport } | undefined;
  EditTeam: { teamId: string };
  FindTeam: { sport?: Sport } | undefined;
  TeamApplicants: { teamId: string };
  RecruitPost: { teamId: string; postId?: string };
  Scout: { teamId: string };
  SentOffers: { teamId: string };
  Offer: { offerId: string };

  MatchReport: { recordId: string };
  Recorder: { matchId?: string } | undefined;
  ReportSync: undefined;

  PlayerProfile: { userId: string };
  EditProfile: undefined;
  ChangePassword: undefined;
  BlockedPlayers: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParamList {}
  }
}
