import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useDayTotals } from '@/hooks/useRecords';

import { CalorieCard } from './day/CalorieCard';
import { DayEntries } from './day/DayEntries';

export function StatsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const totals = useDayTotals(today);
  const targets = useAccount((account) => account.targets);
  return (
    <TabScreen area="meal" title={t('common.tabs.Stats')}>
      <CalorieCard totals={totals} targets={targets} />
      <DayEntries date={today} />
    </TabScreen>
  );
}
