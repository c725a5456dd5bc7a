import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Area } from '@/theme/palettes';
import { getTint } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { RECORD_APPEARANCES } from '../entries/recordAppearances';

/** Above this text scale, a label is wider than a quarter of the sheet. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

interface QuickAddTileProps {
  collection: keyof typeof RECORD_APPEARANCES;
  /** Defaults to the name of `collection`. */
  label?: string;
  /** Defaults to the icon of `collection`. */
  icon?: IconName;
  /** Defaults to the area of `collection`. */
  area?: Area;
  isLocked?: boolean;
  onPress(): void;
}

/** One cell of a wrapping `Row`. */
export function QuickAddTile({ collection, isLocked, onPress, ...props }: QuickAddTileProps) {
  const { t } = useTranslation();
  const { area, icon } = { ...RECORD_APPEARANCES[collection], ...props };
  const label = props.label ?? t(`entries.types.${collection}`);
  const isWide = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isLocked ? t('common.requiresProMax') : undefined}
      onPress={() => onPress()}
      style={isWide ? styles.wideTile : styles.tile}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.circle, { backgroundColor: getTint(area, 'fill') }]}
      >
        <Icon name={icon} tone={area} size="lg" />
      </Column>
      <Row gap="xxs" justify={isWide ? 'flex-start' : 'center'} wrap grow={isWide}>
        <Text variant="label" align={isWide ? 'left' : 'center'}>
          {label}
        </Text>
        {isLocked && <Icon name="lock" size="xs" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '25%', alignItems: 'center', justifyContent: 'flex-start', gap: spacing.xs },
  wideTile: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  circle: { width: sizes.control, height: sizes.control, borderRadius: radius.pill },
});
