import { useTranslation } from 'react-i18next';

import type { Meal } from '@/api/types';
import { openCopySheet } from '@/components/copy/CopySheet';
import { useCopyDateError } from '@/components/copy/useCopyDateError';
import { useCopyEntries } from '@/components/copy/useCopyEntries';
import { openMealForm } from '@/components/entries/meal/openMealForm';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { isCopyable } from '@/domain/entries/copies';
import { countUnknownKcalItems, listMealGroup } from '@/domain/entries/diary';
import { sumNutrients } from '@/domain/entries/nutrients';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

import { DiaryGroup } from './DiaryGroup';
import { MealRow } from './MealRow';

interface MealGroupProps {
  date: LocalDate;
  mealType: Meal['mealType'];
}

export function MealGroup({ date, mealType }: MealGroupProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const entries = listMealGroup(useRecords('meals'), date, mealType);
  const savedEntries = entries.filter(isCopyable);
  const hasSavedEntries = savedEntries.length > 0;
  const title = t(`entries.mealTypes.${mealType}`);
  return (
    <DiaryGroup
      title={title}
      detail={
        hasSavedEntries ? (
          showsCalories && <Subtotal meals={savedEntries.map(({ record }) => record)} />
        ) : (
          <CopyPreviousDayButton date={date} mealType={mealType} />
        )
      }
      addLabel={t('diary.addToMeal', { meal: title })}
      onAdd={() => openMealForm({ date, mealType })}
      onCopy={
        hasSavedEntries ? () => openCopySheet({ entries: savedEntries, mealType }) : undefined
      }
      rows={entries.map(({ record }) => (
        <MealRow key={record.id} meal={record} />
      ))}
    />
  );
}

function Subtotal({ meals }: { meals: Meal[] }) {
  const { t } = useTranslation();
  const { formatGrams, formatKcal } = useFormat();
  const { kcal, proteinG } = sumNutrients(meals);
  const subtotal = t('diary.subtotal', { kcal: formatKcal(kcal), protein: formatGrams(proteinG) });
  const isPartial = countUnknownKcalItems(meals) > 0;
  if (isPartial && kcal === 0) return null;
  return (
    <Text
      variant="caption"
      tone="textMuted"
      aria-label={isPartial ? t('diary.atLeast', { value: subtotal }) : undefined}
    >
      {isPartial ? `≥\u00A0${subtotal}` : subtotal}
    </Text>
  );
}

function CopyPreviousDayButton({ date, mealType }: MealGroupProps) {
  const { t } = useTranslation();
  const copyEntries = useCopyEntries();
  const isToday = date === useToday();
  const previousDate = shiftDate(date, -1);
  const isLocked = useCopyDateError(previousDate) !== undefined;
  const sources = listMealGroup(useRecords('meals'), previousDate, mealType).filter(isCopyable);
  if (isLocked || sources.length === 0) return null;
  return (
    <Button
      label={t(isToday ? 'diary.copyYesterday' : 'diary.copyDayBefore')}
      variant="text"
      tone="meal"
      onPress={() => copyEntries(sources, { date })}
    />
  );
}
