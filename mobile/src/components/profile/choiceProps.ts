export interface ChoiceProps<Value> {
  /** Undefined until the user has chosen. */
  value: Value | undefined;
  onChange(value: Value): void;
}
