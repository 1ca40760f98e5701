// Shows a drawing, as large as fits the width it is given and its height.
import type { Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import { FONT, useColors } from '@/theme';
import { pathAttributes, textAttributes, type Drawing, type Inks } from '@core/documents/drawing';

import { SCREEN_INKS } from './inks';

interface Props {
  drawing: Drawing;
  /** What a screen reader says. Without one the drawing is decoration. */
  label?: string;
  /** Without it the drawing keeps its proportions at the full width. */
  height?: number;
  /** In place of the theme's. */
  inks?: Inks;
  /** A colour behind the drawing, which is otherwise transparent. */
  ground?: string;
  svgRef?: Ref<Svg>;
  testID?: string;
}

export function DrawingView({ drawing, label, height, inks, ground, svgRef, testID }: Props) {
  const { scheme } = useColors();
  const colours = inks ?? SCREEN_INKS[scheme];
  return (
    <View
      testID={testID}
      style={height ? { height } : { aspectRatio: drawing.width / drawing.height }}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Svg
        ref={svgRef}
        width="100%"
        height="100%"
        viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      >
        {ground ? <Rect width={drawing.width} height={drawing.height} fill={ground} /> : null}
        {drawing.shapes.map((shape, index) =>
          shape.kind === 'path' ? (
            <Path key={index} {...pathAttributes(shape, colours)} />
          ) : (
            <Text
              key={index}
              {...textAttributes(shape, colours)}
              fontFamily={shape.bold ? FONT.semibold : FONT.regular}
            >
              {shape.text}
            </Text>
          ),
        )}
      </Svg>
    </View>
  );
}
