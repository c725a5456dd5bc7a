import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { ADAPTIVE_ROW_ITEM } from '@/components/ui/AdaptiveRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Area } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

const EXAMPLE_FAST = { elapsedText: '12:24', plan: '16:8', progress: 0.775 };
const EXAMPLE_MISSION = { time: '06:30', equation: '27 + 15 = ?' };

export function LetterPreview() {
  const { t } = useTranslation();
  const { area, icon } = REPORT_APPEARANCE;
  return (
    <Card area={area} style={styles.letter}>
      <Row gap="sm">
        <Icon name={icon} size="sm" tone={area} />
        <Column grow>
          <Text variant="label">{t('paywall.features.reports')}</Text>
        </Column>
      </Row>
      <Text variant="letter">{t('paywall.exampleLetter')}</Text>
    </Card>
  );
}

export function FastingPreview() {
  const { t } = useTranslation();
  return (
    <PreviewTile area="fasting" title={t('paywall.features.fasting')}>
      <ProgressRing area="fasting" size="md" progress={EXAMPLE_FAST.progress}>
        <Text variant="heading" allowFontScaling={false}>
          {EXAMPLE_FAST.elapsedText}
        </Text>
        <Text variant="caption" tone="textMuted" allowFontScaling={false}>
          {EXAMPLE_FAST.plan}
        </Text>
      </ProgressRing>
    </PreviewTile>
  );
}

export function MissionPreview() {
  const { t } = useTranslation();
  const { formatWallTime } = useFormat();
  return (
    <PreviewTile area="goal" title={t('paywall.features.mission_alarms')}>
      <Badge area="goal" icon="alarm" label={formatWallTime(EXAMPLE_MISSION.time)} />
      <Text variant="subtitle" align="center">
        {EXAMPLE_MISSION.equation}
      </Text>
      <Text variant="caption" tone="textMuted" align="center">
        {t('paywall.exampleMission')}
      </Text>
    </PreviewTile>
  );
}

/** `children` are an illustration, which screen readers skip. */
function PreviewTile({
  area,
  title,
  children,
}: {
  area: Area;
  title: string;
  children: ReactNode;
}) {
  return (
    <Card area={area} style={styles.tile}>
      <Column gap="xs" align="center" justify="center" style={styles.illustration} aria-hidden>
        {children}
      </Column>
      <Text variant="label" align="center">
        {title}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  letter: { gap: spacing.xs, paddingVertical: spacing.md },
  tile: {
    ...ADAPTIVE_ROW_ITEM,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  illustration: { flexGrow: 1 },
});
