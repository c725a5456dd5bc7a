import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Tier } from '@/api/types';
import type { LocalDate } from '@/domain/dates';
import type { Period } from '@/domain/stats/periods';
import type { TrendMetric, TrendRange } from '@/domain/stats/trends';
import type { ChatParams } from '@/screens/chat/composer/useComposerAction';
import type { LegalDocumentName } from '@/screens/legal/documents';

export type TabParams = {
  Chat: ChatParams;
  /** Shows the period that contains `date`. */
  Stats: { period: Period; date: LocalDate } | undefined;
  Habits: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  EmailAddress: undefined;
  EmailCode: { email: string; code?: string; token?: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  Trend: { metric: TrendMetric; range?: TrendRange };
  /** `canRename` is absent when the workout form opens it, because its input keeps the old name. */
  ExerciseHistory: { exerciseId: string; name: string; canRename?: boolean };
  Cycle: undefined;
  Fasting: undefined;
  Promises: undefined;
  /** Selects `date` in the month grid. */
  Promise: { promiseId: string; date: LocalDate };
  Mission: { promiseId: string; date: LocalDate };
  Reports: undefined;
  Report: { reportId: string };
  Settings: undefined;
  Health: undefined;
  NotificationSettings: undefined;
  ProfileDetails: undefined;
  Tracking: undefined;
  Targets: undefined;
  MyCoach: undefined;
  Badges: undefined;
  Memories: undefined;
  DataExport: undefined;
  DataImport: undefined;
  DeleteAccount: undefined;
  Legal: { document: LegalDocumentName };
  /** Selects `tier` in place of Pro Max. */
  Paywall: { tier: Tier } | undefined;
  Goals: undefined;
  PickGoals: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootStackParams {}
  }
}
