import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import type { TimeInterval } from '@/domain/health/sleep';

import type { Health, HealthAvailability } from './health';
import { HEALTH_CONNECT_ACTIVITY_IDS } from './healthConnectActivities';
import { trackSystemDialog } from '../systemDialog';

const SAMPLE_RECORD_TYPES = { weights: 'Weight', workouts: 'ExerciseSession' } as const;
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

  requestPermission: () => requestReadAccess(['Steps', 'SleepSession']),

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
    return (await readAllRecords('SleepSession', interval)).flatMap(listAsleepIntervals);
  },

  requestSamplePermission: (type) => requestReadAccess([SAMPLE_RECORD_TYPES[type]]),
  hasSamplePermission: (type) => canRead(SAMPLE_RECORD_TYPES[type]),

  async readWeights(interval) {
    return (await readAllRecords('Weight', interval)).map(({ metadata, time, weight }) => ({
      id: metadata?.id ?? time,
      at: new Date(time).toISOString(),
      kg: weight.inKilograms,
    }));
  },

  // A session holds no distance or energy: those are records with permissions of their own.
  async readWorkouts(interval) {
    return (await readAllRecords('ExerciseSession', interval))
      .filter(({ exerciseType }) => exerciseType !== ExerciseType.GUIDED_BREATHING)
      .map(({ metadata, startTime, endTime, exerciseType }) => ({
        id: metadata?.id ?? startTime,
        at: new Date(startTime).toISOString(),
        endAt: new Date(endTime).toISOString(),
        durationMin: differenceInMinutes(endTime, startTime, { roundingMethod: 'round' }),
        activityId: HEALTH_CONNECT_ACTIVITY_IDS[exerciseType],
      }));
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

async function requestReadAccess(recordTypes: RecordType[]): Promise<void> {
  await initialize();
  await trackSystemDialog(
    requestPermission(recordTypes.map((recordType) => ({ accessType: 'read', recordType }))),
  );
}

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  interval: TimeInterval,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = buildTimeRangeFilter(interval);
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** The user can allow one type without the other, and reading a denied type throws. */
async function canRead(recordType: RecordType): Promise<boolean> {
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
