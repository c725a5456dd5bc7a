import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

interface MonthArrowsProps {
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
  onPrevious(): void;
  onNext(): void;
}

export function MonthArrows(props: MonthArrowsProps) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        variant="plain"
        isRepeatable
        isDisabled={props.isPreviousDisabled}
        onPress={props.onPrevious}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        variant="plain"
        isRepeatable
        isDisabled={props.isNextDisabled}
        onPress={props.onNext}
      />
    </>
  );
}
