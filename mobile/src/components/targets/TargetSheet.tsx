import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

import { ProfileFormSheet } from '../profile/ProfileFormSheet';
import { useStepperForm, type StepperFormOptions } from '../profile/useStepperForm';

interface TargetSheetProps {
  field: StepperFormOptions;
  children?: ReactNode;
}

/** The form of one target. The field's label is its title. */
export function TargetSheet({ field, children }: TargetSheetProps) {
  const { t } = useTranslation();
  const form = useStepperForm({ ...field, isLabelHidden: true });
  return (
    <ProfileFormSheet title={field.rule.label} form={form}>
      {children}
      <Text variant="caption" tone="textMuted">
        {t('targets.appliesFromToday')}
      </Text>
    </ProfileFormSheet>
  );
}
