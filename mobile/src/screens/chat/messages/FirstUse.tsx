import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { Bubble } from '@/components/ui/Bubble';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { findLatestWeight } from '@/domain/entries/entries';
import { convertFromMetric } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { radius, spacing } from '@/theme/tokens';

import { useDraftStore } from '../composer/draft';

const EXAMPLE_WEIGHT_KG = 68;

/** An example fills the composer instead of being sent, so that it logs nothing untrue. */
export function FirstUse({ greeting }: { greeting?: string }) {
  const { t } = useTranslation();
  const { formatNumber, weightUnit } = useFormat();
  const weightKg = findLatestWeight(useRecords('weights'))?.kg ?? EXAMPLE_WEIGHT_KG;
  const weight = t('units.quantity', {
    value: formatNumber(convertFromMetric(weightKg, weightUnit)),
    unit: t(`units.${weightUnit.name}`),
  });
  const draftStore = useDraftStore();
  const examples = [
    { ...RECORD_APPEARANCES.water, text: t('chat.examples.waterAndRun') },
    { ...RECORD_APPEARANCES.meals, text: t('chat.examples.meal') },
    { ...RECORD_APPEARANCES.weights, text: t('chat.examples.weight', { weight }) },
  ];
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {greeting ? (
        <Bubble isFromUser={false} text={greeting} />
      ) : (
        <ScreenIntroduction title={t('chat.firstUseTitle')} message={t('chat.firstUseMessage')} />
      )}
      {examples.map(({ icon, area, text }) => (
        <Card key={area} area={area} style={styles.example}>
          <ListRow
            icon={icon}
            area={area}
            title={text}
            accessory={<Icon name="arrow-bottom-left" size="sm" tone={area} />}
            onPress={() => draftStore.setState({ text })}
          />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  example: { paddingVertical: spacing.xs, borderRadius: radius.bubble },
});
