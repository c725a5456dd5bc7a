import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/screen/TabScreen';
import { Row } from '@/components/ui/Stack';

import { CycleTile } from './CycleTile';
import { FastingTile } from './FastingTile';
import { GoalCard } from './GoalCard';
import { PromisesCard } from './PromisesCard';

export function HabitsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen area="goal" title={t('common.tabs.Habits')}>
      <GoalCard />
      <PromisesCard />
      <Row gap="md" align="stretch">
        <FastingTile />
        <CycleTile />
      </Row>
    </TabScreen>
  );
}
