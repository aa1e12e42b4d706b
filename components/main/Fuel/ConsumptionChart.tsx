import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { G, Line, Rect, Svg, Text } from 'react-native-svg';
import { FieldNote, layout } from '@/components/main/shared';
import { usePalette } from '@/hooks/usePalette';
import { useFormats } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { FuelYear } from '@/types/fuel.types';
import type { ConsumptionScale } from '@/utils/describeFuel';
import { FACES } from '@/utils/metrics';
import { axisTicks } from './axis';

const PLOT_HEIGHT = 100;
const LABEL_SIZE = 11;
const LARGEST_FONT_SCALE = 1.6;
const LEGEND_WIDTH = 18;

/** A bar for each month, with the average as a dashed line. A screen reader hears every month's figure. */
export function ConsumptionChart({ year, scale }: { year: FuelYear; scale: ConsumptionScale }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const fontSize = LABEL_SIZE * Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const { months, average } = year;

  const ticks = axisTicks(Math.max(...months.map(({ use }) => (use ? scale.valueOf(use) : 0))));
  const top = Math.max(...ticks);
  const left = (formats.number(top).length * 0.65 + 0.6) * fontSize;
  const bottom = fontSize + PLOT_HEIGHT;
  const height = bottom + fontSize * 1.7;
  const slot = (width - left - fontSize / 2) / months.length;
  const yOf = (value: number): number => bottom - (value / top) * PLOT_HEIGHT;
  // Months are named from the newest back, as closely as their names fit.
  const namedEvery = Math.ceil((fontSize * 3.2) / slot);

  const label = { fontSize, fontFamily: FACES.regular, fill: palette.muted };
  const dashed = { stroke: palette.text, strokeWidth: 1.5, strokeDasharray: '5 3' };
  const averageY = yOf(scale.valueOf(average));
  const title = t('fuel.chart', { unit: scale.unitLabel });
  const figures = months.flatMap(({ firstDay, use }) =>
    use ? `${formats.date(firstDay, 'monthAndYear')}: ${scale.describe(use)}` : [],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...figures].join('. ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={layout.spread}>
        <FieldNote hint={title} />
        <View style={layout.row}>
          <Svg width={LEGEND_WIDTH} height={2}>
            <Line x1={0} x2={LEGEND_WIDTH} y1={1} y2={1} {...dashed} />
          </Svg>
          <FieldNote hint={t('fuel.averageLine')} />
        </View>
      </View>
      <View style={{ height }}>
        {slot > 0 && (
          <Svg width={width} height={height}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line x1={left} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={palette.border} />
                <Text x={left - fontSize / 2} y={yOf(tick) + fontSize / 3} textAnchor="end" {...label}>
                  {formats.number(tick)}
                </Text>
              </G>
            ))}
            {months.map(({ firstDay, use }, index) => {
              const middle = left + slot * (index + 0.5);
              const y = yOf(use ? scale.valueOf(use) : 0);
              return (
                <G key={firstDay}>
                  {use && (
                    <Rect
                      x={middle - slot / 3}
                      y={y}
                      width={(slot * 2) / 3}
                      height={bottom - y}
                      fill={palette.accentFill}
                    />
                  )}
                  {(months.length - 1 - index) % namedEvery === 0 && (
                    <Text x={middle} y={bottom + fontSize * 1.3} textAnchor="middle" {...label}>
                      {formats.date(firstDay, 'month')}
                    </Text>
                  )}
                </G>
              );
            })}
            <Line x1={left} x2={width} y1={averageY} y2={averageY} {...dashed} />
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: 8 },
});
