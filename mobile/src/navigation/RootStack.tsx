import type { Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { DeleteAccountScreen } from '@/accountDeletion';
import { ChangePasswordScreen } from '@/auth';
import { ChatRoomScreen } from '@/chat';
import { SheetHost } from '@/components/ui/SheetHost';
import { FormationScreen } from '@/formations';
import { ManageMatchScreen, MatchDetailScreen } from '@/matches';
import { CreateMatchScreen, EditMatchScreen } from '@/matchForm';
import { BlockedPlayersScreen } from '@/moderation';
import { NotificationsScreen } from '@/notifications';
import { EditProfileScreen, PlayerProfileScreen } from '@/profile';
import { RecorderScreen } from '@/recorder';
import { ReportSyncScreen } from '@/recordSync';
import {
  FindTeamScreen,
  OfferScreen,
  RecruitPostScreen,
  ScoutScreen,
  SentOffersScreen,
  TeamApplicantsScreen,
} from '@/recruitment';
import { MatchReportScreen } from '@/reports';
import { CreateTeamScreen, EditTeamScreen, TeamDetailScreen } from '@/teamHome';

import { AuthGate } from './AuthGate';
import { ReturnToTab } from './ReturnToTab';
import type { StackParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParamList>();

/** A deep link to the screen on top only changes its params. A new key resets the previous item's state. */
function getContentKey({ name, params }: Route<string>): string {
  return name === 'Tabs' ? name : JSON.stringify(params);
}

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary key={getContentKey(route)}>
          <SheetHost>
            <AuthGate routeName={route.name}>{children}</AuthGate>
          </SheetHost>
        </ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" component={ReturnToTab} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
      <Stack.Screen name="ManageMatch" component={ManageMatchScreen} />
      <Stack.Screen name="CreateMatch" component={CreateMatchScreen} />
      <Stack.Screen name="EditMatch" component={EditMatchScreen} />
      <Stack.Screen name="ChatRoom" component={ChatRoomScreen} />
      {/* From iOS 26, a swipe anywhere goes back by default, which competes with dragging a player. */}
      <Stack.Screen
        name="Formation"
        component={FormationScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="TeamDetail" component={TeamDetailScreen} />
      <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
      <Stack.Screen name="EditTeam" component={EditTeamScreen} />
      <Stack.Screen name="FindTeam" component={FindTeamScreen} />
      <Stack.Screen name="TeamApplicants" component={TeamApplicantsScreen} />
      <Stack.Screen name="RecruitPost" component={RecruitPostScreen} />
      <Stack.Screen name="Scout" component={ScoutScreen} />
      <Stack.Screen name="SentOffers" component={SentOffersScreen} />
      <Stack.Screen name="Offer" component={OfferScreen} />
      <Stack.Screen name="MatchReport" component={MatchReportScreen} />
      <Stack.Screen name="Recorder" component={RecorderScreen} />
      <Stack.Screen name="ReportSync" component={ReportSyncScreen} />
      <Stack.Screen name="PlayerProfile" component={PlayerProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="BlockedPlayers" component={BlockedPlayersScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
