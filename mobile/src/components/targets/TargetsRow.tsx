import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/domain/text';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

export function TargetsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tracking = useTracking();
  const { formatGlasses, formatGrams, formatKcal } = useFormat();
  const { calorieTarget, proteinG, waterTargetGlasses } = useAccount((account) => account.targets);
  return (
    <ListRow
      icon="target"
      area="profile"
      title={t('profileTab.targets')}
      subtitle={joinDetails([
        tracking.calories && formatKcal(calorieTarget),
        tracking.calories && t('profileTab.protein', { grams: formatGrams(proteinG) }),
        tracking.water && preventLineBreaks(formatGlasses(waterTargetGlasses)),
      ])}
      onPress={() => navigation.navigate('Targets')}
    />
  );
}
