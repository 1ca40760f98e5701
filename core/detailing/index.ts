// Detailing: from an item's sizes to its parts, hardware and front view.
export { nameOfKey } from './calculatedParts';
export * from './carcass';
export { DEFAULT_DRAWER_HEIGHT_MM } from './constants';
export { countsOf } from './counts';
export * from './detail';
export { HARDWARE_NOUNS, hardwareCountText, withHardware, type UsualHardware } from './hardware';
export * from './materials';
export {
  calculatedPartsOf,
  cutSizeOf,
  edgedLengthMm,
  edgesOf,
  orphanedEdits,
  partsOf,
  withPartReset,
  withPartValues,
} from './parts';
export * from './rowRecords';
