import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** A picker that is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  timezone: string;
  languageTag: string;
  /** Undefined follows `languageTag`. Android's dialog reads the system's setting itself. */
  hourCycle?: Intl.DateTimeFormatOptions['hourCycle'];
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  onClose(): void;
}

/** An NSLocale that is built from an identifier lacks the system's 24-hour setting. */
function buildLocaleIdentifier({ languageTag, hourCycle }: DateTimePickerProps): string {
  const identifier = languageTag.replace('-', '_');
  return hourCycle ? `${identifier}@hours=${hourCycle}` : identifier;
}

function InlineWheel(props: DateTimePickerProps) {
  return (
    <SystemPicker
      mode={props.mode}
      display="spinner"
      accessibilityLabel={props.label}
      value={props.value}
      timeZoneName={props.timezone}
      locale={buildLocaleIdentifier(props)}
      themeVariant={props.colorScheme}
      onValueChange={(_event, value) => props.onChange(value)}
      style={styles.wheel}
    />
  );
}

/** Opens once. The library's component resets the user's selection whenever a callback changes. */
function AndroidDialog(props: DateTimePickerProps) {
  const { mode } = props;
  const handleValue = useEffectEvent((value: Date) => {
    props.onClose();
    props.onChange(value);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      timeZoneName: props.timezone,
      onValueChange: (_event, value) => handleValue(value),
      onDismiss: props.onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : InlineWheel;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
