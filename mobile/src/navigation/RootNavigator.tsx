import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useOptionalAccount } from '@/hooks/useAccount';
import { useAuth } from '@/hooks/useAuth';
import { BadgesScreen } from '@/screens/badges/BadgesScreen';
import { CycleScreen } from '@/screens/cycle/CycleScreen';
import { DataExportScreen } from '@/screens/dataExport/DataExportScreen';
import { DataImportScreen } from '@/screens/dataImport/DataImportScreen';
import { DeleteAccountScreen } from '@/screens/deleteAccount/DeleteAccountScreen';
import { EmailAddressScreen } from '@/screens/emailSignIn/EmailAddressScreen';
import { EmailCodeScreen } from '@/screens/emailSignIn/EmailCodeScreen';
import { ExerciseHistoryScreen } from '@/screens/exerciseHistory/ExerciseHistoryScreen';
import { FastingScreen } from '@/screens/fasting/FastingScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { HealthScreen } from '@/screens/health/HealthScreen';
import { LegalScreen } from '@/screens/legal/LegalScreen';
import { MemoriesScreen } from '@/screens/memories/MemoriesScreen';
import { MissionScreen } from '@/screens/mission/MissionScreen';
import { MyCoachScreen } from '@/screens/myCoach/MyCoachScreen';
import { NotificationSettingsScreen } from '@/screens/notificationSettings/NotificationSettingsScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PickGoalsScreen } from '@/screens/pickGoals/PickGoalsScreen';
import { ProfileDetailsScreen } from '@/screens/profileDetails/ProfileDetailsScreen';
import { PromiseScreen } from '@/screens/promise/PromiseScreen';
import { PromisesScreen } from '@/screens/promises/PromisesScreen';
import { ReportScreen } from '@/screens/reports/ReportScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TargetsScreen } from '@/screens/targets/TargetsScreen';
import { TrackingScreen } from '@/screens/tracking/TrackingScreen';
import { TrendScreen } from '@/screens/trend/TrendScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';

import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** No screen is a native modal, which would cover the sheet, dialog and toast hosts. */
export function RootNavigator() {
  const isSignedIn = useAuth((state) => state.status === 'signedIn');
  const hasLocalData = useAuth((state) => state.session !== null);
  const needsOnboarding = useOptionalAccount((account) => account.profile === null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Group>
          {needsOnboarding && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Cycle" component={CycleScreen} />
          <Stack.Screen name="Fasting" component={FastingScreen} />
          <Stack.Screen name="Goals" component={GoalsScreen} />
          <Stack.Screen name="PickGoals" component={PickGoalsScreen} />
          <Stack.Screen name="Promises" component={PromisesScreen} />
          <Stack.Screen name="Promise" component={PromiseScreen} />
          <Stack.Screen name="Targets" component={TargetsScreen} />
          <Stack.Screen name="Badges" component={BadgesScreen} />
          <Stack.Screen name="MyCoach" component={MyCoachScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Health" component={HealthScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="Tracking" component={TrackingScreen} />
          <Stack.Screen name="ProfileDetails" component={ProfileDetailsScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen
            name="Trend"
            component={TrendScreen}
            getId={({ params }) => params.metric}
          />
          <Stack.Screen name="ExerciseHistory" component={ExerciseHistoryScreen} />
          <Stack.Screen name="Memories" component={MemoriesScreen} />
          <Stack.Screen name="DataExport" component={DataExportScreen} />
          <Stack.Screen name="DataImport" component={DataImportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
          <Stack.Screen
            name="EmailCode"
            component={EmailCodeScreen}
            initialParams={{ email: '' }}
          />
        </Stack.Group>
      )}
      <Stack.Screen
        name="Legal"
        component={LegalScreen}
        navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}
      />
      {hasLocalData && (
        <Stack.Screen
          name="Mission"
          component={MissionScreen}
          navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
      )}
    </Stack.Navigator>
  );
}
