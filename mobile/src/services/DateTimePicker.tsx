import SystemPicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** A picker that is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  timezone: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  onClose(): void;
}

/** An inline wheel on iOS, and a dialog that closes after one choice on Android. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const isDialog = Platform.OS === 'android';
  return (
    <SystemPicker
      mode={props.mode}
      display={isDialog ? 'default' : 'spinner'}
      accessibilityLabel={props.label}
      value={props.value}
      timeZoneName={props.timezone}
      locale={props.languageTag}
      themeVariant={props.colorScheme}
      onValueChange={(_event, value) => {
        if (isDialog) props.onClose();
        props.onChange(value);
      }}
      onDismiss={props.onClose}
    />
  );
}
