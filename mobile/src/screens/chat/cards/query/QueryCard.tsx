import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FERTILE_ROW_LABELS } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import { useToneColor } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { QueryChart } from './QueryChart';
import { QueryRows } from './QueryRows';
import { getQueryAppearance } from './topicAppearances';
import { CardCaption } from '../frame/CardCaption';
import { CardFrame } from '../frame/CardFrame';

type Card = Schemas['QueryCard'];

const ROUTES_BY_SCREEN = {
  goals: 'Goals',
  promises: 'Promises',
  fasting: 'Fasting',
  cycle: 'Cycle',
} as const;

/** The answer to a question, as the server computed and worded it when it was asked. */
export function QueryCard({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { area, icon } = getQueryAppearance(card);
  const color = useToneColor(area);
  const rows = useVisibleRows(card);
  const hasResult = card.figure.length > 0 || card.rows.length > 0 || card.progress !== null;
  const isLocked = card.hasLockedDays && card.link === null;
  const openLink = useOpenLink();
  const openPaywall = useOpenPaywall();
  const offersUpgrade = !useHasFeature('full_history') && card.hasLockedDays;
  const hasFooter = card.note !== null || offersUpgrade;
  const { link } = card;
  const linkProps = link && {
    label: t(`chatActions.open.${link.screen}`),
    tone: area,
    onPress: () => openLink(link),
  };
  const figureText = card.figure
    .map(({ value, unit }) => (unit ? t('units.quantity', { value, unit }) : value))
    .join(' ');

  return (
    <CardFrame
      area={area}
      title={card.title}
      summary={{ icon, value: figureText, valueIcon: isLocked ? 'lock-outline' : undefined }}
      variant={hasResult ? 'tinted' : 'plain'}
      status={card.note}
      actions={
        hasFooter && (
          <>
            {offersUpgrade && (
              <Button
                variant="text"
                tone="profile"
                label={t('common.seePlans')}
                onPress={openPaywall}
              />
            )}
            {linkProps && <Button variant="text" {...linkProps} />}
          </>
        )
      }
    >
      <CardCaption
        icon={isLocked ? 'lock-outline' : icon}
        area={area}
        title={card.title}
        hasCornerButton={!hasFooter}
      />
      <Column gap="sm" style={styles.content}>
        {(card.figure.length > 0 || card.caption !== null) && <QueryFigure card={card} />}
        {card.progress !== null && (
          <ProgressBar progress={card.progress} initialProgress={card.progress} color={color} />
        )}
        {card.chart && <QueryChart chart={card.chart} area={area} />}
        {rows.length > 0 && <QueryRows rows={rows} area={area} />}
      </Column>
      {!hasFooter && linkProps && (
        <View style={styles.cornerButton}>
          <IconButton icon="chevron-right" variant="plain" {...linkProps} />
        </View>
      )}
    </CardFrame>
  );
}

/** A card from before the fertile window was hidden still holds its row. */
function useVisibleRows({ rows }: Card): Card['rows'] {
  const isFertileWindowHidden = useAccount((account) => account.fertileWindowHidden);
  if (!isFertileWindowHidden) return rows;
  return rows.filter((row) => !FERTILE_ROW_LABELS.some((label) => label === row.label));
}

function QueryFigure({ card }: { card: Card }) {
  return (
    <Row align="baseline" wrap accessible style={styles.figure}>
      {card.figure.map(({ value, unit }) => (
        <Row key={unit} gap="xs" align="baseline">
          <Text variant="metric">{value}</Text>
          {unit !== null && (
            <Text weight="medium" tone="textMuted">
              {unit}
            </Text>
          )}
        </Row>
      ))}
      {card.caption !== null && (
        <Text tone="textMuted" style={styles.caption}>
          {card.caption}
        </Text>
      )}
    </Row>
  );
}

function useOpenLink() {
  const navigation = useNavigation();
  return ({ screen, period, date }: Schemas['QueryLink']): void => {
    if (screen !== 'stats') return navigation.navigate(ROUTES_BY_SCREEN[screen]);
    const params = period && date ? { period, date } : undefined;
    navigation.navigate('Tabs', { screen: 'Stats', params });
  };
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  cornerButton: { position: 'absolute', top: 0, right: 0 },
  figure: { columnGap: spacing.xs + spacing.xxs },
  caption: { flexShrink: 1 },
});
