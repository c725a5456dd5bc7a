import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

import { ProfileFormSheet } from '../profile/ProfileFormSheet';
import type { ProfileForm } from '../profile/useStepperForm';

export function TargetSheet({ form, children }: { form: ProfileForm; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ProfileFormSheet title={t('targets.title')} form={form}>
      {children}
      <Text variant="caption" tone="textMuted">
        {t('targets.appliesFromToday')}
      </Text>
    </ProfileFormSheet>
  );
}
