export interface ChoiceProps<Value> {
  /** Null or undefined until the user has chosen. */
  value: Value | null | undefined;
  onChange(value: Value): void;
}
