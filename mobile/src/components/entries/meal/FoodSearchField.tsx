import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui/fields/SearchField';
import { Column } from '@/components/ui/Stack';

import { FieldError } from './NumberField';

interface FoodSearchFieldProps {
  value: string;
  error?: string;
  onChange(text: string): void;
  /** Shown while the field is empty. */
  accessory?: ReactNode;
}

export function FoodSearchField({ error, ...props }: FoodSearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <SearchField {...props} label={t('foods.searchPlaceholder')} isInvalid={Boolean(error)} />
      <FieldError error={error} />
    </Column>
  );
}
