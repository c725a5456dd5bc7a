import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { joinDetails, preventLineBreaks } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

export function TargetsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tracking = useTracking();
  const { formatGrams, formatKcal } = useFormat();
  const { calorieTarget, proteinG, waterTargetGlasses } = useAccount((account) => account.targets);
  return (
    <ListRow
      icon="target"
      area="profile"
      title={t('profileTab.targets')}
      subtitle={joinDetails([
        tracking.calories && formatKcal(calorieTarget),
        tracking.calories && t('profileTab.protein', { grams: formatGrams(proteinG) }),
        tracking.water &&
          preventLineBreaks(
            t('units.quantity', {
              value: waterTargetGlasses,
              unit: t('units.glasses', { count: waterTargetGlasses }),
            }),
          ),
      ])}
      onPress={() => navigation.navigate('Targets')}
    />
  );
}
