import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FERTILE_ROW_LABELS } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import type { Area } from '@/theme/palettes';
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
      actions={<QueryActions card={card} area={area} />}
    >
      <CardCaption icon={isLocked ? 'lock-outline' : icon} area={area} title={card.title} />
      <Column gap="sm" style={styles.content}>
        {(card.figure.length > 0 || card.caption !== null) && <QueryFigure card={card} />}
        {card.progress !== null && (
          <ProgressBar progress={card.progress} initialProgress={card.progress} color={color} />
        )}
        {card.chart && <QueryChart chart={card.chart} area={area} />}
        {rows.length > 0 && <QueryRows rows={rows} area={area} />}
      </Column>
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

function QueryActions({ card: { link, hasLockedDays }, area }: { card: Card; area: Area }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const hasFullHistory = useHasFeature('full_history');

  function openLink({ screen, period, date }: Schemas['QueryLink']): void {
    if (screen !== 'stats') return navigation.navigate(ROUTES_BY_SCREEN[screen]);
    const params = period && date ? { period, date } : undefined;
    navigation.navigate('Tabs', { screen: 'Stats', params });
  }

  return (
    <>
      {hasLockedDays && !hasFullHistory && (
        <Button variant="text" tone="profile" label={t('common.seePlans')} onPress={openPaywall} />
      )}
      {link && (
        <Button
          variant="text"
          tone={area}
          label={t(`chatActions.open.${link.screen}`)}
          onPress={() => openLink(link)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  figure: { columnGap: spacing.xs + spacing.xxs },
  caption: { flexShrink: 1 },
});
