export type Option<Value extends string = string> = { value: Value; label: string };

/** Converts a label table to options, in the order of its keys. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export type ChoiceProps<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};
