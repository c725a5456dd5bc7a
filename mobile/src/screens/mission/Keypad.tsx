import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  onDigit(digit: string): void;
  onErase(): void;
  onSubmit(): void;
}

export function Keypad({ onDigit, onErase, onSubmit }: KeypadProps) {
  const { t } = useTranslation();
  const renderDigit = (digit: string) => (
    <Key key={digit} label={digit} onPress={() => onDigit(digit)} />
  );
  return (
    <Column gap="sm" justify="flex-end" style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="sm" align="stretch" style={styles.row}>
          {[...digits].map(renderDigit)}
        </Row>
      ))}
      <Row gap="sm" align="stretch" style={styles.row}>
        <Key label={t('missions.math.erase')} icon="backspace-outline" onPress={onErase} />
        {renderDigit('0')}
        <Key label={t('missions.submit')} icon="check" isPrimary onPress={onSubmit} />
      </Row>
    </Column>
  );
}

interface KeyProps {
  label: string;
  icon?: IconName;
  isPrimary?: boolean;
  onPress(): void;
}

function Key({ label, icon, isPrimary, onPress }: KeyProps) {
  const { colors } = useTheme();
  const fill = isPrimary
    ? { backgroundColor: colors.area.goal, borderColor: colors.area.goal }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      isRepeatable={!isPrimary}
      onPress={onPress}
      style={[styles.key, fill]}
    >
      {icon ? (
        <Icon name={icon} size="lg" tone={isPrimary ? 'onAccent' : 'text'} />
      ) : (
        <Text variant="metric" weight="medium">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 2 },
  row: { flexGrow: 1, maxHeight: sizes.keypadKey },
  key: { flex: 1, alignItems: 'center', borderRadius: radius.bubble, borderWidth: sizes.border },
});
