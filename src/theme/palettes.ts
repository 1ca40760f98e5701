// The dark and light colours, by role. Every tone reads at WCAG AA on a page, a card and its tint.

export type Tone = 'text' | 'secondary' | 'muted' | 'coral' | 'blue' | 'green' | 'amber' | 'danger';
export type Scheme = 'dark' | 'light';

export interface Palette extends Record<Tone, string> {
  scheme: Scheme;
  page: string;
  card: string;
  raised: string;
  /** The inside of an input. */
  well: string;
  hairline: string;
  /** The outline of an input. */
  border: string;
  action: string;
  onAction: string;
  /** Laid over the blur of the tab bar. */
  glass: string;
  scrim: string;
  /** The ground of a badge or a notice in each tone. */
  tint: Record<Tone, string>;
}

const mainAction = { action: '#E8845C', onAction: '#1C1410' };

export const PALETTES: Record<Scheme, Palette> = {
  dark: {
    ...mainAction,
    scheme: 'dark',
    page: '#1C1410',
    card: '#2A1F19',
    raised: '#352A22',
    well: '#352A22',
    hairline: 'rgba(245, 240, 235, 0.1)',
    border: '#8C6F5A',
    glass: 'rgba(36, 26, 21, 0.86)',
    scrim: 'rgba(10, 6, 4, 0.7)',
    text: '#F5F0EB',
    secondary: '#B8A99A',
    muted: '#979797',
    coral: '#E8845C',
    blue: '#6FA3BA',
    green: '#62A575',
    amber: '#D9AB5A',
    danger: '#F2918A',
    tint: {
      text: '#3D3129',
      secondary: '#3D3129',
      muted: '#332C28',
      coral: '#452C21',
      blue: '#263238',
      green: '#243024',
      amber: '#3D2F1B',
      danger: '#472622',
    },
  },
  light: {
    ...mainAction,
    scheme: 'light',
    page: '#E8D5B7',
    card: '#F2E8D5',
    raised: '#D4BC96',
    well: '#FAF4E8',
    hairline: 'rgba(58, 37, 24, 0.16)',
    border: '#96743E',
    glass: 'rgba(242, 232, 213, 0.88)',
    scrim: 'rgba(40, 25, 15, 0.55)',
    text: '#3A2518',
    secondary: '#5C4033',
    muted: '#5E5E5E',
    coral: '#A13E17',
    blue: '#3D6274',
    green: '#3E674A',
    amber: '#775208',
    danger: '#A3261B',
    tint: {
      text: '#E2D0B2',
      secondary: '#E2D0B2',
      muted: '#E2DBCE',
      coral: '#F7D8C2',
      blue: '#D5E0E0',
      green: '#D6E2C9',
      amber: '#F6E2AE',
      danger: '#F7D5CB',
    },
  },
};

/** Timbers for the drawn motif, the same in both schemes. */
export const TIMBER = {
  birch: '#DDBE8E',
  oak: '#BE9058',
  cherry: '#A8623E',
  walnut: '#6B4630',
  shadow: '#2E1D13',
};
