import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useDayTotals } from '@/hooks/useRecords';
import { closeSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { openNewEntryForm } from '../entries/openEntryForm';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';
import { useAddGlass } from '../entries/useNewEntry';

/** Its button adds a glass now. The rest of the card opens the form, for another count or time. */
export function WaterCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const addGlass = useAddGlass();
  const isToday = date === useToday();
  const { glasses } = useDayTotals(date);
  const target = useAccount((account) => account.targets.waterTargetGlasses);
  return (
    <Card area="water" style={styles.card}>
      <Row gap="sm">
        <Column grow>
          <ListRow
            {...RECORD_APPEARANCES.water}
            title={t('entries.types.water')}
            subtitle={
              isToday ? t('quickAdd.waterProgress', { glasses, target, count: target }) : undefined
            }
            accessory={isToday ? false : undefined}
            onPress={() => openNewEntryForm('water', date)}
          />
        </Column>
        {isToday && (
          <Button
            label={t('quickAdd.addGlass')}
            tone="water"
            onPress={() => {
              closeSheet();
              void addGlass();
            }}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
