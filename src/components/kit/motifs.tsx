// The app's own drawings: board edges and dimension lines.
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FONT, TIMBER, useColors } from '@/theme';

import type { Glyph } from './types';

/** Each course of the stack: where its boards end, as a percentage of the width, and their timber. */
const COURSES = [
  [
    [22, TIMBER.walnut],
    [64, TIMBER.oak],
    [100, TIMBER.cherry],
  ],
  [
    [41, TIMBER.birch],
    [83, TIMBER.walnut],
    [100, TIMBER.oak],
  ],
  [
    [13, TIMBER.cherry],
    [56, TIMBER.oak],
    [72, TIMBER.birch],
  ],
  [[31, TIMBER.walnut]],
] as const;
const COURSE_HEIGHT = 6;

/** A stack of boards seen edge on, across the top of a page. */
export function BoardBand() {
  const { page } = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={COURSES.length * COURSE_HEIGHT}>
        {COURSES.flatMap((boards, course) =>
          boards.map(([end, timber], index) => {
            const start = boards[index - 1]?.[0] ?? 0;
            return (
              <Rect
                key={`${course}-${end}`}
                x={`${start}%`}
                y={course * COURSE_HEIGHT}
                width={`${end - start}%`}
                height={COURSE_HEIGHT}
                fill={timber}
                fillOpacity={0.9 - course * 0.14}
                stroke={page}
                strokeWidth={1.5}
              />
            );
          }),
        )}
      </Svg>
    </View>
  );
}

interface DimensionProps {
  x: number;
  y: number;
  length: number;
  upright?: boolean;
  text?: string;
}

/** A draughtsman's dimension line, with slashed ends, running right or (upright) up from x, y. */
function DimensionLine({ x, y, length, upright, text }: DimensionProps) {
  const { coral } = useColors();
  const end = (at: number) => `M${at} -5v10M${at - 3} 3l6 -6`;
  return (
    <G transform={`translate(${x} ${y}) rotate(${upright ? -90 : 0})`}>
      <Path d={`M0 0h${length}${end(0)}${end(length)}`} stroke={coral} strokeWidth={1} />
      {text ? (
        <Text
          x={length / 2}
          y={upright ? 15 : -6}
          fill={coral}
          fontFamily={FONT.semibold}
          fontSize={12}
          textAnchor="middle"
        >
          {text}
        </Text>
      ) : null}
    </G>
  );
}

/** A dimensioned elevation of a sideboard, for the pages before the Workshop. */
export function SideboardDrawing() {
  const front = { stroke: TIMBER.shadow, strokeWidth: 2, rx: 1.5 };
  return (
    <View aria-hidden style={styles.hero}>
      <Svg width="100%" height="100%" viewBox="0 0 320 164" preserveAspectRatio="xMinYMid meet">
        <Path d="M28 134h9l-8 28h-4zM252 134h-9l8 28h4z" fill={TIMBER.walnut} />
        <Rect x={1} y={36} width={278} height={100} rx={3} fill={TIMBER.walnut} />
        <Rect {...front} x={6} y={41} width={89} height={90} fill={TIMBER.oak} />
        <Rect {...front} x={95} y={41} width={89} height={90} fill={TIMBER.oak} />
        {[41, 71, 101].map((y) => (
          <G key={y}>
            <Rect {...front} x={184} y={y} width={90} height={30} fill={TIMBER.birch} />
            <Circle cx={229} cy={y + 15} r={2.5} fill={TIMBER.walnut} />
          </G>
        ))}
        {[0, 89].map((shift) => (
          <Path
            key={shift}
            transform={`translate(${shift} 0)`}
            d="M17 42c3 30-3 58 0 88M27 130c-2-40 6-62 10-88M38 130c0-34 5-58 12-58s12 24 12 58M46 130c0-18 1-32 4-32s4 14 4 32M73 130c2-40-6-62-10-88M83 42c-3 30 3 58 0 88"
            stroke={TIMBER.walnut}
            strokeOpacity={0.3}
            fill="none"
          />
        ))}
        <Circle cx={87} cy={86} r={2.5} fill={TIMBER.walnut} />
        <Circle cx={103} cy={86} r={2.5} fill={TIMBER.walnut} />
        <DimensionLine x={4} y={22} length={272} text="1800" />
        <DimensionLine x={296} y={162} length={126} text="820" upright />
      </Svg>
    </View>
  );
}

/** A measured carcass for empty states: with doors, or open around an icon. */
export function CarcassDrawing({ icon: Icon }: { icon?: Glyph }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.carcass}>
      <Svg width={168} height={132} style={StyleSheet.absoluteFill}>
        <Rect
          x={30}
          y={26}
          width={108}
          height={92}
          rx={2}
          fill={colors.card}
          stroke={TIMBER.oak}
          strokeWidth={4}
        />
        <Path d="M40 120v10M128 120v10" stroke={TIMBER.oak} strokeWidth={4} />
        {Icon ? null : (
          <G stroke={TIMBER.oak} fill="none">
            <Path d="M84 28v88M76 64v16M92 64v16" strokeWidth={2} strokeLinecap="round" />
            <Path
              d="M82 30L34 72l48 42M86 30l48 42-48 42"
              strokeDasharray="3 4"
              strokeOpacity={0.6}
            />
          </G>
        )}
        <DimensionLine x={28} y={10} length={112} />
        <DimensionLine x={154} y={120} length={96} upright />
      </Svg>
      {Icon ? (
        <View>
          <Icon size={38} strokeWidth={1.4} color={colors.secondary} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { height: 164, marginVertical: 8 },
  carcass: {
    width: 168,
    height: 132,
    paddingTop: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
