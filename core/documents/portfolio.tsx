/** @jsxImportSource preact */
// Finished work for a client to look at. It is given no price and no client, so it can show none.
import type { Profile } from '../records';
import { Block, documentHtml, Letterhead, Para, PhotoGrid } from './page';

export interface PortfolioEntry {
  name: string;
  description: string | null;
  /** Data URIs, the cover first. */
  photos: readonly string[];
}

interface Portfolio {
  maker: Pick<Profile, 'name' | 'businessName' | 'address' | 'phone' | 'email'>;
  /** A data URI. */
  logo: string | null;
  entries: readonly PortfolioEntry[];
}

/** A 4:3 photo fills the page's width at this height. */
const COVER_HEIGHT = 375;
/** A few more photos fit under the cover as a strip. More than that get room of their own. */
const STRIP = { abreast: 3, tallest: 120 };

function Entry({ entry: { name, description, photos } }: { entry: PortfolioEntry }) {
  const others = photos.slice(1);
  return (
    <>
      <Para variant={name.length > 60 ? 'heading' : 'title'} above={2}>
        {name}
      </Para>
      <PhotoGrid photos={photos.slice(0, 1)} above={10} tallest={COVER_HEIGHT} />
      <Para tone="secondary" above={6}>
        {description}
      </Para>
      <PhotoGrid photos={others} above={6} {...(others.length <= STRIP.abreast && STRIP)} />
    </>
  );
}

export function portfolioHtml({ maker, logo, entries }: Portfolio): string {
  const name = maker.businessName || maker.name;
  const contacts = [maker.phone, maker.email];
  return documentHtml(
    { title: `${name}: portfolio`, footer: [name, ...contacts].filter(Boolean).join(' · ') },
    <>
      <Letterhead name={name} logo={logo} details={[maker.address, ...contacts]} />
      {entries.map((entry, index) => (
        <Block key={index} newPage={index > 0} above={index > 0 ? 0 : 24}>
          <Para variant="label" tone="accent">
            {entries.length > 1 ? `Portfolio · ${index + 1} of ${entries.length}` : 'Portfolio'}
          </Para>
          <Entry entry={entry} />
        </Block>
      ))}
    </>,
  );
}
