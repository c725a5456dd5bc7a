import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { useHealthProviderName, useSampleStatuses } from '@/components/health/useHealthConnection';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { listTrackedSampleTypes, type SampleType } from '@/domain/health/samples';
import { useAccountSession } from '@/hooks/useAuth';
import { useTracking } from '@/hooks/useTracking';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

/** A switch for each sample type that the user tracks. */
export function SampleSwitches() {
  const { t } = useTranslation();
  const types = listTrackedSampleTypes(useTracking());
  if (types.length === 0) return null;
  return (
    <Column gap="sm">
      <Section title={t('healthSamples.title')}>
        {types.map((type) => (
          <SampleSwitch key={type} type={type} />
        ))}
      </Section>
      <Text variant="caption" tone="textMuted" align="center">
        {t('healthSamples.explanation')}
      </Text>
    </Column>
  );
}

function SampleSwitch({ type }: { type: SampleType }) {
  const { t } = useTranslation();
  const { health } = useServices();
  const { reportOutcome } = useWrites();
  const provider = useHealthProviderName();
  const { sampleImport } = useAccountSession().healthConnection;
  const status = useSampleStatuses()[type];
  const appearance = RECORD_APPEARANCES[type];
  const isFailed = status === 'failed';
  const hasNotice = isFailed || status === 'denied' || status === 'noData';

  function enableType(): Promise<void> {
    return sampleImport
      .enableType(type)
      .catch(() => showToast({ message: t('health.connectFailed') }));
  }

  return (
    <Column gap="xs" style={hasNotice && styles.withNotice}>
      <SwitchRow
        icon={appearance.icon}
        area={appearance.area}
        title={t(`healthSamples.names.${type}`)}
        subtitle={t(
          status === 'off'
            ? `healthSamples.descriptions.${type}`
            : `healthSamples.statuses.${status}`,
        )}
        subtitleTone={isFailed ? 'danger' : 'textMuted'}
        value={status !== 'off'}
        onChange={(isOn) => (isOn ? enableType() : reportOutcome(sampleImport.disableType(type)))}
      />
      {hasNotice && (
        <Notice
          icon="alert-circle-outline"
          area={appearance.area}
          title={t(`healthSamples.noticeTitles.${status}`)}
          message={t(`healthSamples.permissionHelp.${health.provider}.${type}`)}
        >
          <Button
            label={isFailed ? t('common.retry') : t('health.open', { provider })}
            tone={appearance.area}
            isCompact
            onPress={isFailed ? enableType : () => reportOutcome(health.openProviderApp())}
          />
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  withNotice: { marginBottom: spacing.sm },
});
