import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';

import type { TimeInterval } from '@/domain/health/sleep';

import type { Health, HealthAvailability } from './health';
import { trackSystemDialog } from '../systemDialog';

const RECORD_TYPES = ['Steps', 'SleepSession'] as const;
const ASLEEP_STAGES: readonly number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];
const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

export const healthConnect: Health = {
  provider: 'healthConnect',
  getAvailability,

  async requestPermission() {
    await initialize();
    await trackSystemDialog(
      requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType }))),
    );
  },

  hasPermission: async () => (await canRead('Steps')) || canRead('SleepSession'),

  // Only aggregation deduplicates the steps that a phone and a watch both record.
  async readStepCount(interval) {
    if (!(await canRead('Steps'))) return null;
    const timeRangeFilter = buildTimeRangeFilter(interval);
    const aggregate = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
    return aggregate.COUNT_TOTAL || null;
  },

  async readAsleepIntervals(interval) {
    if (!(await canRead('SleepSession'))) return [];
    const timeRangeFilter = buildTimeRangeFilter(interval);
    const intervals: TimeInterval[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('SleepSession', { timeRangeFilter, pageToken });
      intervals.push(...page.records.flatMap(listAsleepIntervals));
      pageToken = page.pageToken;
    } while (pageToken);
    return intervals;
  },

  async openProviderApp() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(STORE_URL);
  },
};

async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'updateRequired';
    default:
      return 'unavailable';
  }
}

/** The user can allow one type without the other, and reading a denied type throws. */
async function canRead(recordType: (typeof RECORD_TYPES)[number]): Promise<boolean> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return permissions.some((item) => item.accessType === 'read' && item.recordType === recordType);
}

function buildTimeRangeFilter({ start, end }: TimeInterval) {
  return {
    operator: 'between',
    startTime: start.toISOString(),
    endTime: end.toISOString(),
  } as const;
}

/** A session without known stages counts as asleep throughout. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): TimeInterval[] {
  const stages = session.stages?.filter(({ stage }) => stage !== SleepStageType.UNKNOWN) ?? [];
  const asleepParts =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)) : [session];
  return asleepParts.map((part) => ({
    start: new Date(part.startTime),
    end: new Date(part.endTime),
  }));
}
