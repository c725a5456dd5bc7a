import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Column, Row } from '@/components/ui/Stack';
import { useBackButton } from '@/hooks/useBackButton';
import { useConfirmDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';

interface StepTitleProps {
  title: string;
  onBack(): void;
  hasUnsavedInput?: boolean;
  accessory?: ReactNode;
}

/** The title row of a step inside the Meal form. It also takes Android's back button. */
export function StepTitle({ title, onBack, hasUnsavedInput = false, accessory }: StepTitleProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function requestBack(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onBack();
  }

  useDiscardGuard(hasUnsavedInput);
  useBackButton(requestBack);

  return (
    <Row gap="md">
      <IconButton icon="chevron-left" label={t('common.back')} onPress={requestBack} />
      <Column grow>
        <SheetTitle title={title} accessory={accessory} />
      </Column>
    </Row>
  );
}
