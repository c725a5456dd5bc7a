import { useState, type ReactNode } from 'react';

import { Text } from '../Text';
import type { BaseInputProps } from './BaseInput';
import { FieldFrame } from './FieldFrame';
import { PlainInput } from './PlainInput';

export interface TextFieldProps extends BaseInputProps {
  label: string;
  /** Only a screen reader gets the label, because a title names the field. */
  isLabelHidden?: boolean;
  unit?: string;
  error?: string;
  accessory?: ReactNode;
}

export function TextField({ isLabelHidden, unit, error, accessory, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={isLabelHidden ? undefined : props.label} isActive={isFocused} error={error}>
      <PlainInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {unit !== undefined && <Text tone="textMuted">{unit}</Text>}
      {accessory}
    </FieldFrame>
  );
}
