// On phones the segmented control reports its chosen segment by itself.
import type { View } from 'react-native';

export const markChosenSegment: (control: View | null, chosen: number) => void = () => {};
