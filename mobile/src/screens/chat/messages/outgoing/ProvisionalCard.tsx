import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Collection, Schemas } from '@/api/types';
import { RECORD_APPEARANCES, type FormCollection } from '@/components/entries/recordAppearances';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { durations, sizes, spacing } from '@/theme/tokens';

import { CardFrame } from '../../cards/frame/CardFrame';

function hasAppearance(collection: Collection): collection is FormCollection {
  return collection in RECORD_APPEARANCES;
}

/** A record that the model has named. Its values appear once the server has computed them. */
export const ProvisionalCard = memo(function ProvisionalCard({
  card: { collection, title },
}: {
  card: Schemas['ProvisionalCard'];
}) {
  const { t } = useTranslation();
  if (!hasAppearance(collection)) return null;
  const { area, icon } = RECORD_APPEARANCES[collection];
  const cardTitle = title ?? t(`entries.types.${collection}`);
  return (
    <Animated.View entering={FadeInDown.duration(durations.entrance)}>
      <CardFrame area={area} title={cardTitle} status={t('outbox.saving')}>
        <ListRow
          area={area}
          icon={icon}
          title={cardTitle}
          accessory={<Skeleton height={spacing.xl} width={sizes.touchTarget} />}
        />
      </CardFrame>
    </Animated.View>
  );
});
