import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FLOWS, type Flow } from '@/domain/cycle/cycle';
import { getTint, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

const FLOW_ICONS: Record<Flow, IconName[]> = {
  spotting: ['water-outline'],
  light: ['water'],
  medium: ['water', 'water'],
  heavy: ['water', 'water', 'water'],
};

export function FlowField({ value, onChange }: { value: Flow; onChange(flow: Flow): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: getTint('cycle', 'soft'),
    borderColor: colors.area.cycle,
  };
  const idleStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Column gap="xs">
      <Text variant="label" tone="textMuted" aria-hidden>
        {t('cycle.form.flow')}
      </Text>
      <Row gap="sm" align="stretch" role="radiogroup" aria-label={t('cycle.form.flow')}>
        {FLOWS.map((flow) => (
          <Touchable
            key={flow}
            role="radio"
            aria-label={t(`cycle.flows.${flow}`)}
            aria-checked={flow === value}
            onPress={() => onChange(flow)}
            style={[styles.option, flow === value ? selectedStyle : idleStyle]}
          >
            <Row>
              {FLOW_ICONS[flow].map((icon, index) => (
                <Icon key={index} name={icon} size="sm" tone="cycle" />
              ))}
            </Row>
            <Text
              variant="caption"
              weight="medium"
              align="center"
              tone={flow === value ? 'cycle' : 'text'}
            >
              {t(`cycle.flows.${flow}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: sizes.border,
  },
});
