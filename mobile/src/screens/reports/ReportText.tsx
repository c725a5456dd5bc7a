import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Overline } from '@/components/ui/Overline';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/tokens';

import { useGreeting } from './useGreeting';

export function ReportText({ report }: { report: Report }) {
  const { t } = useTranslation();
  const greeting = useGreeting();
  return (
    <Card style={styles.card}>
      <Text variant="subtitle" role="heading">
        {greeting}
      </Text>
      {report.body.split('\n\n').map((paragraph, index) => (
        <Text key={index} variant="letter" selectable>
          {paragraph}
        </Text>
      ))}
      <Card area="profile" accessible style={styles.suggestion}>
        <Overline area="profile">{t('reports.suggestion')}</Overline>
        <Text variant="letter">{report.suggestion}</Text>
      </Card>
      <Row gap="md">
        <Logo size="sm" />
        <Text variant="letter" style={styles.signature}>
          {t('reports.signature')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxl },
  suggestion: { gap: spacing.xs, marginBottom: spacing.xs, borderRadius: radius.bubble },
  signature: { flex: 1 },
});
