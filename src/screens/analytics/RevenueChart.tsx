// A bar for each day or month, under a line that names the highest.
import type { Revenue } from '@core/analytics';
import { formatMoney } from '@core/money';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { FONT, TEXT, useColors } from '@/theme';

const HEIGHT = 164;
const TOP = 22;
const BASE = HEIGHT - 22;
const WIDEST_BAR = 48;
const LOWEST_BAR = 2;
/** The room that a label under a bar needs. */
const LABEL_WIDTH = 44;
const DAYS_IN_WEEK = 7;

export function RevenueChart({ steps, currency }: Pick<Revenue, 'steps' | 'currency'>) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const highest = Math.max(...steps.map((step) => step.totalMinor));
  const slot = width / steps.length;
  const barWidth = Math.min(slot * 0.68, WIDEST_BAR);
  const labelEvery = steps.length > 12 ? DAYS_IN_WEEK : Math.ceil(LABEL_WIDTH / slot);
  const words = {
    fill: colors.secondary,
    fontFamily: FONT.regular,
    fontSize: TEXT.caption.fontSize,
  };
  const spoken = steps
    .filter((step) => step.totalMinor > 0)
    .map((step) => `${step.label}: ${formatMoney(step.totalMinor, currency)}`)
    .join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Revenue chart. ${spoken || 'No revenue'}`}
      style={styles.chart}
      // A hidden tab measures 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 ? (
        <Svg width={width} height={HEIGHT}>
          {[TOP, (TOP + BASE) / 2, BASE].map((y) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.hairline} />
          ))}
          {highest > 0 ? (
            <Text {...words} x={width} y={TOP - 6} textAnchor="end">
              {`Highest ${formatMoney(highest, currency)}`}
            </Text>
          ) : null}
          {steps.map(({ label, totalMinor }, index) => {
            if (totalMinor === 0) return null;
            const height = Math.max(LOWEST_BAR, ((BASE - TOP) * totalMinor) / highest);
            const x = slot * (index + 0.5) - barWidth / 2;
            const box = { x, y: BASE - height, width: barWidth, height };
            return <Rect key={label} {...box} rx={2} fill={colors.coral} />;
          })}
          {steps.map(({ label }, index) => {
            if (index % labelEvery !== 0) return null;
            const halfWidth = label.length * 3;
            const x = Math.min(Math.max(slot * (index + 0.5), halfWidth), width - halfWidth);
            return (
              <Text key={label} {...words} x={x} y={HEIGHT - 5} textAnchor="middle">
                {label}
              </Text>
            );
          })}
        </Svg>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, overflow: 'hidden' } });
