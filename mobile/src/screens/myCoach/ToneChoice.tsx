import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/profile/ChoiceCard';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';

const OPTIONS = [
  { tone: 'warm', icon: 'heart-outline' },
  { tone: 'energetic', icon: 'lightning-bolt-outline' },
  { tone: 'plain', icon: 'text-short' },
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
      <Column gap="md" role="radiogroup" aria-label={t('myCoach.tone')}>
        {OPTIONS.map(({ tone, icon }) => (
          <ChoiceCard
            key={tone}
            role="radio"
            layout="row"
            area="coach"
            picture={<IconBadge icon={icon} area="coach" size="md" />}
            label={t(`myCoach.tones.${tone}`)}
            hint={t(`myCoach.samples.${tone}`)}
            isSelected={tone === selectedTone}
            onPress={() => updateAccount({ coachTone: tone })}
          />
        ))}
      </Column>
    </Column>
  );
}
