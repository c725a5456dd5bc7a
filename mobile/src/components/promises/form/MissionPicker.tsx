import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Mission } from '@/domain/promises/promises';
import { useHasFeature } from '@/hooks/useFeature';

import { ProMaxAccessory } from '../../upgrade/ProMaxBadge';

const MISSIONS: Mission[] = ['none', 'phrase', 'math', 'photo'];

interface MissionPickerProps {
  value: Mission;
  onChange(mission: Mission): void;
  onUpgrade(): void;
}

export function MissionPicker({ value, onChange, onUpgrade }: MissionPickerProps) {
  const { t } = useTranslation();
  const hasMissionFeature = useHasFeature('mission_alarms');
  const row = {
    icon: 'puzzle-outline',
    area: 'goal',
    title: t('promises.form.mission'),
    subtitle: t('promises.form.missionHint'),
  } as const;

  if (!hasMissionFeature) {
    return <ListRow {...row} accessory={<ProMaxAccessory />} onPress={onUpgrade} />;
  }
  return (
    <>
      <ListRow {...row} />
      <SegmentedControl
        label={row.title}
        options={MISSIONS.map((mission) => ({
          value: mission,
          label: t(`missions.names.${mission}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
