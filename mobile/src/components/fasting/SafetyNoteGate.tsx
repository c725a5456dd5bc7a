import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';

const TOPICS = [
  { name: 'unsuitable', icon: 'hand-back-left-outline' },
  { name: 'doctor', icon: 'stethoscope' },
  { name: 'listen', icon: 'heart-outline' },
] as const;

/** Shows the safety note in place of a sheet's `children` until the user has accepted it once. */
export function SafetyNoteGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { updateProfile } = useWrites();
  const isAccepted = useAccount((account) => account.profile?.fastingNoteAccepted);
  if (isAccepted) return children;
  return (
    <>
      <SheetTitle title={t('fasting.safety.title')} />
      <Section>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            area="fasting"
            title={t(`fasting.safety.${name}Title`)}
            subtitle={t(`fasting.safety.${name}`)}
          />
        ))}
      </Section>
      <Button
        label={t('fasting.safety.accept')}
        tone="fasting"
        onPress={() => updateProfile({ fastingNoteAccepted: true })}
      />
    </>
  );
}
