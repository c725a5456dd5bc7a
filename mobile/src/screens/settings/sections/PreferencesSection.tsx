import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { useAccount } from '@/hooks/useAccount';
import { openSheet } from '@/stores/overlays';
import { useStores } from '@/stores/stores';
import { spacing } from '@/theme/tokens';

import { LANGUAGE_NAMES, LanguageSheet } from '../LanguageSheet';
import { UnitsSheet } from '../UnitsSheet';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const colorScheme = useStore(preferences, (state) => state.colorScheme);
  const { locale, units } = useAccount((account) => account);
  return (
    <Section title={t('settings.sections.preferences')}>
      <ListRow
        icon="ruler"
        area="weight"
        title={t('profile.fields.units')}
        subtitle={t(`profile.units.${units}`)}
        onPress={() => openSheet(<UnitsSheet />)}
      />
      <ListRow
        icon="translate"
        area="goal"
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[locale]}
        onPress={() => openSheet(<LanguageSheet />)}
      />
      <Column gap="xs" style={styles.theme}>
        <ListRow icon="theme-light-dark" area="sleep" title={t('settings.theme.title')} />
        <SegmentedControl
          label={t('settings.theme.title')}
          options={COLOR_SCHEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={colorScheme}
          onChange={(value) => preferences.setState({ colorScheme: value })}
        />
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ theme: { paddingBottom: spacing.sm } });
