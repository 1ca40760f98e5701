// Shapes that several pieces of the kit accept.
import type { ComponentType } from 'react';

/** A line icon, such as the default export of `lucide-react-native/icons/plus`. */
export type Glyph = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

export interface Offer {
  label: string;
  onPress: () => void;
}
