import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countUnknownKcalItems, listCountedMeals } from '@/domain/entries/diary';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

import { NutrientRow } from './NutrientRow';
import { UnknownKcalLink } from './UnknownKcalLink';
import { MacroBar, MACROS } from '../MacroBar';

interface CalorieCardProps {
  day: StatsDay;
  targets: Schemas['TargetsRead'];
}

export function CalorieCard({ day, targets }: CalorieCardProps) {
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormat();
  const isSmallWindow = useIsSmallWindow();
  const openTrend = useOpenTrend();
  const kcalIn = Math.round(day.kcalIn ?? 0);
  const meals = listCountedMeals(useRecords('meals'), day.date);
  const isPartial = countUnknownKcalItems(meals) > 0;
  const remainingKcal = targets.calorieTarget - kcalIn;
  const isOver = remainingKcal < 0;
  // Amber, since red would read as an error.
  const area = isOver ? 'weight' : 'meal';
  const target = formatNumber(targets.calorieTarget);
  return (
    <Card area={area} role="group" aria-label={t('entries.fields.kcal')}>
      <Touchable
        role="link"
        accessibilityHint={t('trends.openHint')}
        onPress={() => openTrend('kcal')}
      >
        <Row gap={isSmallWindow ? 'md' : 'lg'}>
          <ProgressRing
            progress={(isOver ? -remainingKcal : kcalIn) / targets.calorieTarget}
            isSecondLap={isOver}
            area={area}
            size="lg"
          >
            <Text variant="metric" tone={isOver ? area : 'text'}>
              {isOver && '+'}
              {formatNumber(Math.abs(remainingKcal))}
            </Text>
            <Text
              variant="caption"
              tone="textMuted"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.ringCaption}
            >
              {t(isOver ? 'diary.overTarget' : 'diary.leftOfTarget', { target })}
            </Text>
          </ProgressRing>
          <Column grow gap="sm">
            <Text variant={isSmallWindow ? 'label' : 'body'} weight="semibold">
              {t(isPartial ? 'diary.eatenAtLeast' : 'diary.eaten', { kcal: formatKcal(kcalIn) })}
            </Text>
            {MACROS.map((macro) => (
              <MacroBar
                key={macro}
                macro={macro}
                grams={day[`${macro}G`] ?? 0}
                targetGrams={targets[`${macro}G`]}
              />
            ))}
          </Column>
        </Row>
      </Touchable>
      <NutrientRow date={day.date} />
      <UnknownKcalLink meals={meals} />
    </Card>
  );
}

const styles = StyleSheet.create({ ringCaption: { paddingHorizontal: spacing.lg } });
