// Stands in for what needs the cutting layout, while that is worked out.
import { Meter, Panel, Txt } from '@/components/kit';

export function LayoutProgress({ value }: { value: number }) {
  return (
    <Panel>
      <Txt variant="strong">Laying out the sheets…</Txt>
      <Meter label="Cutting layout" value={value} />
      <Txt variant="small" tone="secondary">
        You can go on working meanwhile.
      </Txt>
    </Panel>
  );
}
