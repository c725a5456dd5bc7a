import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { useHealthProviderName, useSampleStatuses } from '@/components/health/useHealthConnection';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { listTrackedSampleTypes, type SampleType } from '@/domain/health/samples';
import { useAccountSession } from '@/hooks/useAuth';
import { useTracking } from '@/hooks/useTracking';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';

/** The most urgent first. */
const NOTICE_STATUSES = ['failed', 'denied', 'noData'] as const;

/** A switch for each sample type that the user tracks. */
export function SampleSwitches() {
  const { t } = useTranslation();
  const types = listTrackedSampleTypes(useTracking());
  if (types.length === 0) return null;
  return (
    <Column gap="sm">
      <Section title={t('healthSamples.title')} footnote={t('healthSamples.explanation')}>
        {types.map((type) => (
          <SampleSwitch key={type} type={type} />
        ))}
      </Section>
      <SampleNotice types={types} />
    </Column>
  );
}

function useEnableType(): (type: SampleType) => Promise<void> {
  const { t } = useTranslation();
  const { sampleImport } = useAccountSession().healthConnection;
  return (type) =>
    sampleImport.enableType(type).catch(() => showToast({ message: t('health.connectFailed') }));
}

function SampleSwitch({ type }: { type: SampleType }) {
  const { t } = useTranslation();
  const { reportOutcome } = useWrites();
  const { sampleImport } = useAccountSession().healthConnection;
  const enableType = useEnableType();
  const status = useSampleStatuses()[type];
  const appearance = RECORD_APPEARANCES[type];
  return (
    <SwitchRow
      icon={appearance.icon}
      area={appearance.area}
      title={t(`healthSamples.names.${type}`)}
      subtitle={t(
        status === 'off'
          ? `healthSamples.descriptions.${type}`
          : `healthSamples.statuses.${status}`,
      )}
      subtitleTone={status === 'failed' ? 'danger' : 'textMuted'}
      value={status !== 'off'}
      onChange={(isOn) => (isOn ? enableType(type) : reportOutcome(sampleImport.disableType(type)))}
    />
  );
}

/** One notice for all of `types` that share the most urgent status. */
function SampleNotice({ types }: { types: SampleType[] }) {
  const { t } = useTranslation();
  const { health } = useServices();
  const { reportOutcome } = useWrites();
  const provider = useHealthProviderName();
  const enableType = useEnableType();
  const statuses = useSampleStatuses();
  const status = NOTICE_STATUSES.find((name) => types.some((type) => statuses[type] === name));
  const affectedTypes = types.filter((type) => statuses[type] === status);
  const helpKey = affectedTypes.length > 1 ? 'both' : affectedTypes[0];
  if (!status || !helpKey) return null;

  async function retryAffectedTypes(): Promise<void> {
    for (const type of affectedTypes) await enableType(type);
  }

  const isFailed = status === 'failed';
  return (
    <Notice
      icon="alert-circle-outline"
      area="weight"
      title={t(`healthSamples.noticeTitles.${status}`)}
      message={t(`healthSamples.permissionHelp.${health.provider}.${helpKey}`)}
    >
      <Button
        label={isFailed ? t('common.retry') : t('health.open', { provider })}
        tone="weight"
        isCompact
        onPress={isFailed ? retryAffectedTypes : () => reportOutcome(health.openProviderApp())}
      />
    </Notice>
  );
}
