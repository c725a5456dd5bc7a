import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { spacing } from '@/theme/tokens';

import { DAILY_TYPES } from '../daily/dailyTypes';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';

const COLLECTIONS = ['healthDays', 'measurements'] as const;

/** The records that are added too rarely for a tile. */
export function MoreRecordChips({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  return (
    <Row justify="center" wrap style={styles.chips}>
      {COLLECTIONS.map((collection) => (
        <Chip
          key={collection}
          {...RECORD_APPEARANCES[collection]}
          label={t(`entries.types.${collection}`)}
          onPress={() => DAILY_TYPES[collection].openForm(date)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
