import { daysInWeek } from 'date-fns/constants';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';
import { spacing } from '@/theme/tokens';

import { useTargetOffer } from './useTargetOffer';

/** Renders nothing unless the server offers a new calorie target. */
export function TargetOfferCard() {
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormat();
  const { updateProfile, offerUndo } = useWrites();
  const today = useToday();
  const offer = useTargetOffer();
  if (!offer) return null;

  const { currentTarget, offeredTarget } = offer;
  const target = formatNumber(offeredTarget);

  async function acceptOffer(): Promise<void> {
    if (!(await updateProfile({ calorieTarget: offeredTarget, targetOfferAnsweredOn: today })))
      return;
    offerUndo(t('targetOffer.accepted', { target: formatKcal(offeredTarget) }), () =>
      updateProfile({ calorieTarget: currentTarget }),
    );
  }

  return (
    <Card area="meal" style={styles.card}>
      <Row gap="sm">
        <Icon name="creation" tone="meal" />
        <Column grow>
          <Text variant="label" role="heading">
            {t('targetOffer.title', { weeks: Math.round(offer.spanDays / daysInWeek) })}
          </Text>
        </Column>
      </Row>
      <Text>
        <Trans
          i18nKey={`targetOffer.messages.${getMessageName(offer)}`}
          values={{ expenditure: preventLineBreaks(formatKcal(offer.expenditureKcal)), target }}
          components={{ b: <Text weight="semibold" /> }}
        />
      </Text>
      <Row justify="flex-end" gap="sm" wrap>
        <Button
          label={t('targetOffer.keep', { target: formatNumber(currentTarget) })}
          variant="text"
          tone="meal"
          onPress={() => updateProfile({ targetOfferAnsweredOn: today })}
        />
        <Button
          label={t('targetOffer.use', { target })}
          tone="meal"
          isCompact
          onPress={acceptOffer}
        />
      </Row>
    </Card>
  );
}

function getMessageName({ basis, isStepLimited }: Schemas['TargetOfferRead']) {
  if (isStepLimited) return 'step';
  return basis === 'maintenance' || basis === 'minimum' ? basis : 'pace';
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
