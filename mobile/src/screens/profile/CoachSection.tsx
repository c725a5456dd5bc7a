import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { useReports } from '@/components/reports/useReports';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ProMaxAccessory } from '@/components/upgrade/ProMaxBadge';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import { spacing } from '@/theme/tokens';

const FEATURE_APPEARANCES = {
  coaching: { icon: 'hand-heart-outline', area: 'coach' },
  recommendations: { icon: 'lightbulb-on-outline', area: 'weight' },
} as const;

export function CoachSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latestReport] = useReports();
  const isLocked = !useHasFeature('reports') && !latestReport;
  return (
    <Section>
      <ListRow
        {...REPORT_APPEARANCE}
        title={t('reports.title')}
        subtitle={t(latestReport ? 'reports.openList' : 'reports.summary')}
        accessory={isLocked ? <ProMaxAccessory /> : undefined}
        onPress={() => navigation.navigate('Reports')}
      />
      {latestReport && (
        <View style={styles.preview}>
          <ReportPreview report={latestReport} />
        </View>
      )}
      <LockedFeatureRow feature="coaching" />
      <LockedFeatureRow feature="recommendations" />
    </Section>
  );
}

/** These features appear in Chat and have no screen, so they need a row only while locked. */
function LockedFeatureRow({ feature }: { feature: keyof typeof FEATURE_APPEARANCES }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  if (useHasFeature(feature)) return null;
  return (
    <ListRow
      {...FEATURE_APPEARANCES[feature]}
      title={t(`profileTab.${feature}.title`)}
      subtitle={t(`profileTab.${feature}.summary`)}
      accessory={<ProMaxAccessory />}
      onPress={openPaywall}
    />
  );
}

const styles = StyleSheet.create({ preview: { paddingBottom: spacing.sm } });
