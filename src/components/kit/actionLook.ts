// The colours of each kind of button.
import type { Palette } from '@/theme';

export type ActionKind = 'main' | 'secondary' | 'quiet' | 'danger';

export function actionLook(kind: ActionKind, colors: Palette) {
  const clear = 'transparent';
  return {
    main: { backgroundColor: colors.action, borderColor: colors.action, ink: colors.onAction },
    secondary: { backgroundColor: clear, borderColor: colors.border, ink: colors.text },
    quiet: { backgroundColor: clear, borderColor: clear, ink: colors.blue },
    danger: { backgroundColor: colors.tint.danger, borderColor: clear, ink: colors.danger },
  }[kind];
}

export const DISABLED_OPACITY = 0.45;
