// Looks like a field, and opens something to choose from.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { SPACE, useColors } from '@/theme';

import { FieldFrame, useBoxStyle, type FrameProps } from './fieldFrame';
import { IconAction } from './IconAction';
import { Tap } from './Tap';
import { Txt } from './Txt';
import type { Glyph } from './types';

interface Props extends FrameProps {
  value?: string | null;
  placeholder?: string;
  icon?: Glyph;
  onPress: () => void;
  onClear?: () => void;
  testID?: string;
}

export function PickerField(props: Props) {
  const {
    value,
    placeholder = 'Choose',
    icon: Icon = ChevronDown,
    onPress,
    onClear,
    testID,
    ...frame
  } = props;
  const colors = useColors();
  const shown = value || placeholder;
  const clears = value && onClear;
  return (
    <FieldFrame {...frame}>
      <View style={useBoxStyle({ invalid: Boolean(frame.error) })}>
        <Tap
          label={`${frame.label}: ${shown}`}
          onPress={onPress}
          testID={testID}
          style={styles.opener}
        >
          <Txt
            variant="input"
            tone={value ? 'text' : 'muted'}
            numberOfLines={2}
            style={styles.value}
          >
            {shown}
          </Txt>
          {clears ? null : <Icon size={18} color={colors.secondary} />}
        </Tap>
        {clears ? (
          <IconAction icon={X} tone="secondary" label={`Clear ${frame.label}`} onPress={onClear} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
  },
  value: { flex: 1 },
});
