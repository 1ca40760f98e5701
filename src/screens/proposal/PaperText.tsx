// Text on the preview's paper, which keeps the colours of print in both themes.
import type { ComponentProps } from 'react';

import { Txt } from '@/components/kit';
import { PAPER } from '@core/documents/paper';

type Props = Omit<ComponentProps<typeof Txt>, 'tone'> & { ink?: keyof typeof PAPER };

export function PaperText({ ink = 'text', variant = 'small', style, ...text }: Props) {
  if (!text.children) return null;
  return <Txt {...text} variant={variant} style={[{ color: PAPER[ink] }, style]} />;
}
