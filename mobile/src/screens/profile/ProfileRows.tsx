import { StyleSheet } from 'react-native';

import { TargetsRow } from '@/components/targets/TargetsRow';
import { TrackingRow } from '@/components/tracking/TrackingRow';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { useTracking } from '@/hooks/useTracking';
import { spacing } from '@/theme/tokens';

import { DataImportRow } from './DataImportRow';
import { MyCoachRow } from './MyCoachRow';

export function ProfileRows() {
  const tracking = useTracking();
  return (
    <Card style={styles.card}>
      <DividedList rowStyle={styles.row}>
        {(tracking.calories || tracking.water) && <TargetsRow />}
        <TrackingRow />
        <MyCoachRow />
        <DataImportRow />
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.xs },
});
