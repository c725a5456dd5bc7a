import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openNewPromiseForm } from '@/components/promises/openPromiseForm';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

const WALKS_PER_WEEK = 3;
const BEDTIME = '22:30';

const IDEAS = [
  { name: 'stretch', icon: 'yoga', area: 'goal', defaults: { isAnyTime: true } },
  {
    name: 'walk',
    icon: 'walk',
    area: 'weight',
    defaults: { isAnyTime: true, timesPerWeek: WALKS_PER_WEEK },
  },
  { name: 'bed', icon: 'bed-outline', area: 'sleep', defaults: { time: BEDTIME } },
] as const;

/** One example of each kind of promise. A tap opens it in the form. */
export function PromiseIdeas() {
  const { t } = useTranslation();
  const { formatWallTime } = useFormat();
  const subtitles = {
    stretch: t('promises.anyTime'),
    walk: t('promises.days.perWeek', { count: WALKS_PER_WEEK }),
    bed: formatWallTime(BEDTIME),
  };
  return (
    <Column gap="xxs" style={styles.ideas}>
      <Text variant="heading" role="heading">
        {t('promises.empty.title')}
      </Text>
      {IDEAS.map(({ name, icon, area, defaults }) => (
        <ListRow
          key={name}
          icon={icon}
          area={area}
          title={t(`habits.ideas.${name}`)}
          subtitle={subtitles[name]}
          accessory={<Icon name="plus-circle-outline" tone="goal" />}
          onPress={() => openNewPromiseForm({ ...defaults, title: t(`habits.ideas.${name}`) })}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ ideas: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
