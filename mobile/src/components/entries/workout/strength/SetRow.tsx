import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BestBadge } from '@/components/strength/BestBadge';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Chip } from '@/components/ui/Chip';
import { BaseInput, type BaseInputProps } from '@/components/ui/fields/BaseInput';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ExerciseSet } from '@/domain/strength/sets';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing, typography } from '@/theme/tokens';

import type { SetValues } from './strengthValues';
import type { ParsedSet } from './useStrengthSchemas';

interface SetRowProps {
  values: SetValues;
  /** From 1. Warm-ups and working sets are numbered separately. */
  number: number;
  /** Undefined hides the load. */
  unitName?: string;
  lastSets: ExerciseSet[];
  isNewBest: boolean;
  errors?: ParsedSet['errors'];
  isMenuOpen: boolean;
  onToggleMenu(): void;
  onChange(changes: Partial<SetValues>): void;
  onRemove?(): void;
}

export function SetTableHeader({ unitName, isTimed }: { unitName?: string; isTimed: boolean }) {
  const { t } = useTranslation();
  const captionProps = { variant: 'caption', tone: 'textMuted' } as const;
  return (
    <Row gap="sm" aria-hidden>
      <Text {...captionProps} style={styles.numberHeading}>
        {t('strength.set')}
      </Text>
      <Text {...captionProps} style={styles.lastColumn}>
        {t('strength.lastTime')}
      </Text>
      {[unitName, t(isTimed ? 'strength.secondsLabel' : 'strength.reps')].map(
        (label) =>
          label && (
            <Text key={label} {...captionProps} align="center" style={styles.inputColumn}>
              {label}
            </Text>
          ),
      )}
    </Row>
  );
}

export function SetRow({ values, number, unitName, errors, onChange, ...props }: SetRowProps) {
  const { t } = useTranslation();
  const { describeSetWithoutUnit } = useSetTexts();
  const { isWarmUp } = values;
  const setName = t(isWarmUp ? 'strength.warmUpNumber' : 'strength.setNumber', { number });
  const amountName = t(values.isTimed ? 'strength.secondsLabel' : 'entries.fields.reps');
  const lastSet = props.lastSets.filter((set) => set.isWarmUp === isWarmUp)[number - 1];
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Touchable
          aria-label={t('strength.options', { name: setName })}
          aria-expanded={props.isMenuOpen}
          onPress={props.onToggleMenu}
          style={styles.numberButton}
        >
          <Text weight="semibold" tone={isWarmUp ? 'weight' : 'text'}>
            {isWarmUp ? t('strength.warmUpInitial') : number}
          </Text>
        </Touchable>
        <Row gap="xs" wrap style={styles.lastColumn}>
          <Text variant="caption" tone="textMuted">
            {lastSet ? describeSetWithoutUnit(lastSet) : '–'}
          </Text>
          {props.isNewBest && <BestBadge />}
        </Row>
        {unitName !== undefined && (
          <SetInput
            aria-label={`${setName}, ${unitName}`}
            inputMode="decimal"
            value={values.load}
            hasError={errors?.load !== undefined}
            onChangeText={(load) => onChange({ load, prefilledLoadKg: null })}
          />
        )}
        <SetInput
          aria-label={`${setName}, ${amountName}`}
          inputMode="numeric"
          value={values.amount}
          hasError={errors?.amount !== undefined}
          onChangeText={(amount) => onChange({ amount })}
        />
      </Row>
      {[...(errors?.load ?? []), ...(errors?.amount ?? [])].map((message) => (
        <Text key={message} variant="caption" tone="danger" role="alert">
          {message}
        </Text>
      ))}
      {props.isMenuOpen && (
        <Row gap="xs" wrap>
          <Chip
            role="checkbox"
            icon="fire"
            area="weight"
            label={t('strength.warmUp')}
            isSelected={isWarmUp}
            onPress={() => onChange({ isWarmUp: !isWarmUp })}
          />
          {props.onRemove && (
            <Chip icon="close" label={t('strength.removeSet')} onPress={props.onRemove} />
          )}
        </Row>
      )}
    </Column>
  );
}

function SetInput({ hasError, ...props }: BaseInputProps & { hasError: boolean }) {
  const { colors } = useTheme();
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surfaceMuted,
    borderColor: hasError ? colors.area.danger : colors.surfaceMuted,
  };
  return (
    <BaseInput
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      {...props}
      style={[styles.inputColumn, styles.input, colorStyle]}
    />
  );
}

const styles = StyleSheet.create({
  numberHeading: { minWidth: sizes.touchTarget - spacing.md },
  numberButton: { width: sizes.touchTarget, marginLeft: -spacing.md, alignItems: 'center' },
  lastColumn: { flex: 1 },
  inputColumn: { width: '21%' },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderRadius: radius.control,
    borderWidth: sizes.selectedBorder,
    textAlign: 'center',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
