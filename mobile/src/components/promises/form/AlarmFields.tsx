import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/stores/stores';

import { MissionPicker } from './MissionPicker';
import type { PromiseFormControl } from './usePromiseForm';
import { AlarmNotice } from '../../notifications/AlarmNotice';
import { NotificationPermissionNotice } from '../../notifications/NotificationPermissionNotice';
import { TestAlarmRow } from '../../notifications/TestAlarmRow';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';

interface AlarmFieldsProps {
  control: PromiseFormControl;
  onUpgrade(): void;
}

export function AlarmFields({ control, onUpgrade }: AlarmFieldsProps) {
  const { t } = useTranslation();
  const { status } = useNotificationPermission();
  const areAlarmsEnabled = useStore(useStores().preferences, (state) => state.areAlarmsEnabled);
  const { field: alarm, fieldState } = useController({ control, name: 'alarm' });
  const mission = useController({ control, name: 'mission' }).field;
  const willAskOnSave = status === 'undetermined' && areAlarmsEnabled;

  if (status === 'denied' && !fieldState.error) return <NotificationPermissionNotice />;
  return (
    <>
      <Section>
        <SwitchRow
          icon="alarm"
          area="goal"
          title={t('promises.form.alarm')}
          value={alarm.value}
          onChange={alarm.onChange}
        />
        {fieldState.error && (
          <Text variant="caption" tone="danger" role="alert">
            {fieldState.error.message}
          </Text>
        )}
        {alarm.value && (
          <>
            <MissionPicker
              value={mission.value}
              onChange={mission.onChange}
              onUpgrade={onUpgrade}
            />
            <TestAlarmRow />
          </>
        )}
      </Section>
      {alarm.value && !willAskOnSave && <AlarmNotice />}
    </>
  );
}
