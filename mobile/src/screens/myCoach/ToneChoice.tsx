import { useTranslation } from 'react-i18next';

import { RadioCardGroup } from '@/components/profile/RadioCardGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';

const OPTIONS = [
  { value: 'warm', icon: 'heart-outline' },
  { value: 'energetic', icon: 'lightning-bolt-outline' },
  { value: 'plain', icon: 'text-short' },
] as const;

export function ToneChoice() {
  const { t } = useTranslation();
  const { updateAccount } = useWrites();
  const selectedTone = useAccount((account) => account.coachTone);
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="subtitle" role="heading">
          {t('myCoach.toneQuestion')}
        </Text>
        <Text tone="textMuted">{t('myCoach.toneExplanation')}</Text>
      </Column>
      <RadioCardGroup
        label={t('myCoach.tone')}
        options={OPTIONS.map((option) => ({
          ...option,
          label: t(`myCoach.tones.${option.value}`),
          hint: t(`myCoach.samples.${option.value}`),
        }))}
        value={selectedTone}
        onChange={(coachTone) => updateAccount({ coachTone })}
      />
    </Column>
  );
}
