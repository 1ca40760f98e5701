// Finds materials by words from their name, SKU or thickness, ignoring case and accents.

type Searchable = {
  id: string;
  name: string;
  category: string;
  thicknessMm?: number | null;
  discontinued?: boolean | null;
};

// Letters that Unicode does not split into a base letter and an accent, and how a keyboard types them.
const TYPED_AS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '×': 'x',
  ',': '.',
};
const UNTYPED = new RegExp(`[\\u0300-\\u036f${Object.keys(TYPED_AS).join('')}]`, 'g');
const NEEDS_FOLDING = /[^ -+\--~]/;

function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!NEEDS_FOLDING.test(lower)) return lower;
  return lower.normalize('NFKD').replace(UNTYPED, (letter) => TYPED_AS[letter] ?? '');
}

const indexes = new WeakMap<readonly Searchable[], string[]>();

/** The searchable text of each material, built once per list. Call it early to keep it off the first keystroke. */
export function searchIndexOf(materials: readonly Searchable[]): readonly string[] {
  let index = indexes.get(materials);
  if (!index) {
    index = materials.map(({ id, name, thicknessMm }) =>
      fold(`${name} ${id} ${thicknessMm ? `${thicknessMm}mm` : ''}`),
    );
    indexes.set(materials, index);
  }
  return index;
}

/** Materials on sale that hold every word of the query, in the list's order. */
export function searchMaterials<M extends Searchable>(
  materials: readonly M[],
  query: string,
  categories?: readonly M['category'][],
): M[] {
  const words = fold(query)
    .replace(/\.(?=\s|$)/g, '')
    .split(/\s+/)
    .filter(Boolean);
  const index = words.length > 0 ? searchIndexOf(materials) : [];
  return materials.filter(
    (material, position) =>
      !material.discontinued &&
      (!categories || categories.includes(material.category)) &&
      words.every((word) => index[position]?.includes(word)),
  );
}
