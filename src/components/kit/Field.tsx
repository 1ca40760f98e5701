// A labelled text field with the right keypad, and its binding to react-hook-form.
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { SPACE } from '@/theme';

import { FieldFrame, useBoxStyle, type FrameProps } from './fieldFrame';
import { useFieldGroup } from './fieldGroup';
import { Txt } from './Txt';
import { TypedInput, type TypedInputProps } from './TypedInput';

const NUMERIC = { autoCorrect: false, selectTextOnFocus: Platform.OS !== 'web' };

const KEYPADS = {
  text: {},
  whole: { ...NUMERIC, inputMode: 'numeric' },
  decimal: { ...NUMERIC, inputMode: 'decimal' },
  // The decimal pad of iOS has no minus sign.
  signed: {
    ...NUMERIC,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
} satisfies Record<string, TextInputProps>;

interface Props extends FrameProps, Omit<TypedInputProps, 'style'> {
  unit?: string;
  keypad?: keyof typeof KEYPADS;
}

export function Field({ label, hint, error, style, unit, keypad = 'text', ref, ...input }: Props) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const [focused, setFocused] = useState(false);
  const box = useBoxStyle({ focused, invalid: Boolean(error) });
  const group = useFieldGroup();
  useEffect(() => group?.join(inputRef), [group]);

  // Number pads on iOS have no return key. Given a return key type, React Native puts a bar with
  // that key above the pad, and the key fires onSubmitEditing like any other.
  const returnKey: TextInputProps = input.multiline
    ? {}
    : {
        returnKeyType: input.onSubmitEditing ? 'done' : 'next',
        submitBehavior: input.onSubmitEditing ? 'blurAndSubmit' : 'submit',
        onSubmitEditing: () => group?.focusAfter(inputRef),
      };

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={box}>
        <TypedInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint ?? unit}
          {...KEYPADS[keypad]}
          {...returnKey}
          {...input}
          ref={inputRef}
          style={[input.multiline && styles.multiline, unit ? styles.beforeUnit : null]}
          onFocus={(event) => {
            setFocused(true);
            group?.revealFocused();
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {unit ? (
          <Txt variant="small" tone="secondary" style={styles.unit}>
            {unit}
          </Txt>
        ) : null}
      </View>
    </FieldFrame>
  );
}

interface FormProps<Values extends FieldValues, Parsed> extends Omit<
  Props,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  onChangeText?: (text: string) => void;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? props.error}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.gap,
    textAlignVertical: 'top',
  },
  beforeUnit: { paddingRight: SPACE.xs },
  unit: { paddingRight: SPACE.gap },
});
