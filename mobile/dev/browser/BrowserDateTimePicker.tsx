import { lightFormat } from 'date-fns/lightFormat';

import { toZonedDate } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';
import { radius, spacing, typography } from '@/theme/tokens';

/** The system picker draws nothing in a browser, so the preview uses an HTML input. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timezone } = props;

  function applyText(text: string): void {
    const [first, second, third] = text.split(/[-:]/).map(Number);
    if (first === undefined || second === undefined) return;
    const nextValue = toZonedDate(value, timezone);
    if (mode === 'date') nextValue.setFullYear(first, second - 1, third);
    else nextValue.setHours(first, second, 0, 0);
    props.onChange(new Date(nextValue.getTime()));
  }

  return (
    <input
      type={mode}
      aria-label={props.label}
      defaultValue={lightFormat(
        toZonedDate(value, timezone),
        mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm',
      )}
      onChange={(event) => applyText(event.target.value)}
      style={{
        colorScheme: props.colorScheme,
        padding: spacing.md,
        border: '1px solid',
        borderRadius: radius.control,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.heading.fontSize,
      }}
    />
  );
}
