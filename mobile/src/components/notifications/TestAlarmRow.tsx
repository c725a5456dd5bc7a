import { addSeconds } from 'date-fns/addSeconds';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

import { useRequestAlarmPermissions } from './useNotificationPermission';

const TEST_DELAY_SECONDS = 5;

export function TestAlarmRow() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { notifications } = useStores();
  const requestPermissions = useRequestAlarmPermissions();

  async function scheduleTestAlarm(): Promise<void> {
    if (!(await requestPermissions())) return;
    const at = addSeconds(clock.getTime(), TEST_DELAY_SECONDS);
    await notifications.addAlert({ data: { kind: 'test_alarm' }, at });
    showToast({ message: t('notifications.testScheduled', { seconds: TEST_DELAY_SECONDS }) });
  }

  return (
    <Row gap="sm">
      <Column grow>
        <Text variant="caption" tone="textMuted">
          {t('notifications.silentModeHint')}
        </Text>
      </Column>
      <Button
        label={t('notifications.test')}
        variant="text"
        tone="goal"
        onPress={scheduleTestAlarm}
      />
    </Row>
  );
}
