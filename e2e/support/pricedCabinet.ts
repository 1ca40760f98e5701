// Item fields that leave nothing unpriced in the sample catalog, so that Send asks no question.
export const PRICED_CABINET = {
  backMaterialId: 'HDF-3',
  bodyEdgingId: 'ABS-W-08',
  hoursFollowDesign: true,
  hardware: [
    { key: 'hinge', materialId: 'HINGE' },
    { key: 'handle', materialId: 'HANDLE-BAR-128' },
    { key: 'shelf_support', materialId: 'SUPPORT' },
  ],
};
