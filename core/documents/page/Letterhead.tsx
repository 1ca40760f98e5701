/** @jsxImportSource preact */
// The head of a first page: the maker's logo and name, with their address and contacts opposite.
import { Para, Picture } from './blocks';
import { Table } from './Table';

interface Props {
  name: string;
  /** A data URI. */
  logo?: string | null;
  /** Lines set at the right; empty ones are left out. */
  details?: (string | null | undefined)[];
}

export function Letterhead({ name, logo, details = [] }: Props) {
  const maker = (
    <>
      {logo && <Picture src={logo} width={170} height={48} />}
      <Para variant={logo ? 'subheading' : 'heading'} above={logo ? 8 : 0}>
        {name}
      </Para>
    </>
  );
  const contacts = (
    <Para variant="small" tone="secondary">
      {details.filter(Boolean).join('\n')}
    </Para>
  );
  return (
    <Table columns={[{}, { width: 220, align: 'right' }]} rows={[[maker, contacts]]} gap={24} />
  );
}
