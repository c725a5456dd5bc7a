import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useWrites } from '@/hooks/useWrites';

export function PauseSection({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const { updateProfile } = useWrites();
  return (
    <Section>
      <SwitchRow
        icon="pause"
        area="cycle"
        title={t('cycle.pause')}
        subtitle={t('cycle.pauseHelp')}
        value={isPaused}
        onChange={(cyclePredictionsPaused) => updateProfile({ cyclePredictionsPaused })}
      />
    </Section>
  );
}
