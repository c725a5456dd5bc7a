import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { useTracking } from '@/hooks/useTracking';

import { RECORD_APPEARANCES } from '../entries/recordAppearances';
import { openHealthDayForm } from '../health/HealthDayForm';
import { useHealthDayHeading } from '../health/useHealthDayHeading';
import { openMeasurementForm } from '../measurements/MeasurementForm';

/** The records that are added too rarely for a tile. */
export function MoreRecordChips({
  date,
  hasHealthChip,
}: {
  date: LocalDate;
  hasHealthChip: boolean;
}) {
  const { t } = useTranslation();
  const tracking = useTracking();
  const healthDayHeading = useHealthDayHeading();
  if (!hasHealthChip && !tracking.weight) return null;
  return (
    <ChipScroller>
      <Row gap="sm" justify="center" style={styles.chips}>
        {hasHealthChip && <Chip {...healthDayHeading} onPress={() => openHealthDayForm(date)} />}
        {tracking.weight && (
          <Chip
            {...RECORD_APPEARANCES.measurements}
            label={t('entries.types.measurements')}
            onPress={() => openMeasurementForm(date)}
          />
        )}
      </Row>
    </ChipScroller>
  );
}

const styles = StyleSheet.create({ chips: { flexGrow: 1 } });
