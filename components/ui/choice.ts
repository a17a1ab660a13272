import type { IconName } from "./icon";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of a control that selects one of several values. */
export interface ChoiceGroupProps<Value> {
  /** The group's name, which screen readers speak. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
