export type Option<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = {
  /** The accessible name of the control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
