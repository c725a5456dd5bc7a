import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Topic, Tracking } from '@/domain/profile/tracking';
import { capitalizeText } from '@/domain/text';
import { useTracking } from '@/hooks/useTracking';

export function TrackingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tracking = useTracking();
  return (
    <ListRow
      icon="tune-variant"
      area="profile"
      title={t('tracking.title')}
      subtitle={summarizeTracking(tracking, t)}
      onPress={() => navigation.navigate('Tracking')}
    />
  );
}

/** Names the hidden topics or the shown ones, whichever list is shorter. */
function summarizeTracking(tracking: Tracking, t: TFunction): string {
  // The calorie switch is not offered while meals are hidden.
  const topics = (Object.keys(tracking) as Topic[]).filter(
    (topic) => topic !== 'calories' || tracking.meals,
  );
  const shownTopics = topics.filter((topic) => tracking[topic]);
  const hiddenTopics = topics.filter((topic) => !tracking[topic]);
  const joinNames = (items: Topic[]) =>
    items
      .map((topic) => t(`tracking.topics.${topic}`).toLowerCase())
      .join(t('tracking.summary.separator'));

  if (hiddenTopics.length === 0) return t('tracking.summary.all');
  if (shownTopics.length === 0) return t('tracking.summary.none');
  if (shownTopics.length <= hiddenTopics.length) return capitalizeText(joinNames(shownTopics));
  return t('tracking.summary.allExcept', { topics: joinNames(hiddenTopics) });
}
