import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface MissionSuccessProps {
  title: string;
  streak: number;
  isWeekly: boolean;
}

export function MissionSuccess({ title, streak, isWeekly }: MissionSuccessProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Column grow align="center" justify="center" gap="lg">
        <ProgressRing area="goal" size="lg" progress={1}>
          <IconBadge icon="check-bold" area="goal" size="lg" />
        </ProgressRing>
        <Column gap="xs">
          <Text variant="title" align="center" role="heading">
            {t('promises.kept')}
          </Text>
          <Text tone="textMuted" align="center">
            {title}
          </Text>
        </Column>
        {streak > 1 && (
          <Badge
            icon="fire"
            area="weight"
            label={t(isWeekly ? 'promises.weekStreak' : 'promises.streak', { count: streak })}
          />
        )}
      </Column>
      <Button label={t('common.done')} tone="goal" onPress={navigation.goBack} />
    </>
  );
}
