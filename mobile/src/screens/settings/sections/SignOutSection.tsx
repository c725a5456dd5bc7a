import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSignOut';
import { spacing } from '@/theme/tokens';

export function SignOutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const email = useAccount((account) => account.email);
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="caption" tone="textMuted" align="center">
        {email ?? t('profileTab.appleAccount')}
      </Text>
      <Button
        label={t('settings.signOut.action')}
        icon="logout"
        variant="outlined"
        tone="text"
        onPress={signOut}
      />
      <Button
        label={t('deletion.title')}
        variant="text"
        tone="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="caption" tone="textMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
