// A search box with a button that clears it.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, useColors } from '@/theme';

import { useBoxStyle } from './fieldFrame';
import { IconAction } from './IconAction';
import { TypedInput, type TypedInputProps } from './TypedInput';

export function SearchField({ label, ...input }: TypedInputProps & { label: string }) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useBoxStyle({ focused }), styles.box]}>
      <Search size={18} color={colors.secondary} />
      <TypedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {input.value ? (
        <IconAction
          icon={X}
          tone="secondary"
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: SPACE.gap } });
