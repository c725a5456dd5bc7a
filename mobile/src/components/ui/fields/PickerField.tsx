import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { sizes, typography } from '@/theme/tokens';

import { FieldFrame } from './FieldFrame';
import { useSheetPanLock } from '../overlays/sheetPanLock';

interface PickerFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** The platform's picker: a wheel on iOS and a menu on Android. */
export function PickerField<Value extends string>(props: PickerFieldProps<Value>) {
  const { colors } = useTheme();
  const textStyle = [styles.text, { color: colors.text }];
  useSheetPanLock(true);
  return (
    <FieldFrame label={props.label} isActive={false}>
      <Picker
        accessibilityLabel={props.label}
        mode="dropdown"
        selectedValue={props.value}
        onValueChange={(value) => props.onChange(value)}
        dropdownIconColor={colors.textMuted}
        itemStyle={textStyle}
        style={[textStyle, styles.picker, { backgroundColor: colors.surface }]}
      >
        {props.options.map(({ value, label }) => (
          <Picker.Item key={value} value={value} label={label} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, borderWidth: 0 },
  text: { fontFamily: typography.body.fontFamily, fontSize: typography.heading.fontSize },
});
