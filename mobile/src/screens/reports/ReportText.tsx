import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Overline } from '@/components/ui/Overline';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRedactText } from '@/hooks/useTracking';
import { radius, spacing } from '@/theme/tokens';

import { useGreeting } from './useGreeting';

export function ReportText({ report }: { report: Report }) {
  const { t } = useTranslation();
  const redactText = useRedactText();
  const greeting = useGreeting();
  const paragraphs = report.body.split('\n\n').map(redactText).filter(Boolean);
  const suggestion = redactText(report.suggestion);
  return (
    <Card style={styles.card}>
      <Text variant="subtitle" role="heading">
        {greeting}
      </Text>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="letter" selectable>
          {paragraph}
        </Text>
      ))}
      {suggestion !== '' && (
        <Card area="profile" accessible style={styles.suggestion}>
          <Overline area="profile">{t('reports.suggestion')}</Overline>
          <Text variant="letter">{suggestion}</Text>
        </Card>
      )}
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
