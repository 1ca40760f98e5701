// The stated limits. Past one, the app and the server refuse and name it.
const MB = 1024 * 1024;

export const LIMITS = {
  itemsPerProject: 200,
  rowsPerItem: 200,
  extrasPerProject: 50,
  photosPerProposal: 200,
  linesPerOrder: 500,
  piecesPerLayout: 10_000,
  nameLength: 200,
  noteLength: 10_000,
  amountMinor: 1_000_000_000_000,
  jsonBytes: 5 * MB,
  photoBytes: 15 * MB,
  photoPixels: 50_000_000,
  pdfBytes: 20 * MB,
  priceListMaterials: 50_000,
  priceListBytes: 20 * MB,
  recordsPerPage: 500,
} as const;
