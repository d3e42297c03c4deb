import { formatNumber } from '@worksprig/core/common';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';
import { Text } from '../ui/Text';
import { formatAxisValue, getAxisMaximum } from './scale';

const HEIGHT = 150;
const PLOT_TOP = 8;
const PLOT_BOTTOM = HEIGHT - 24;
const PLOT_LEFT = 36;
const MIN_LABEL_SPACING = 64;
const MAX_BAR_WIDTH = 32;

export interface ChartPoint {
  label: string;
  value: number;
}

interface ChartProps {
  kind: 'line' | 'bar';
  /** Names the series for screen readers. */
  label: string;
  points: readonly ChartPoint[];
  /** The previous period, drawn as a dashed line: one value for each point. */
  previousValues?: readonly number[];
  tone?: ColorName;
  formatValue?(value: number): string;
}

/** A chart of non-negative values. Touching it shows the value under the finger. */
export function Chart({
  kind,
  label,
  points,
  previousValues,
  tone = 'brand',
  formatValue = formatNumber,
}: ChartProps) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(300);
  const [selectedIndex, setSelectedIndex] = useState(-1);

  const values = points.map(point => point.value);
  const axisMaximum = getAxisMaximum(
    Math.max(0, ...values, ...(previousValues ?? [])),
  );
  const stepWidth = Math.max(width - PLOT_LEFT, 1) / Math.max(points.length, 1);
  const barWidth = Math.min(stepWidth * 0.7, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / stepWidth);
  const getX = (index: number) => PLOT_LEFT + (index + 0.5) * stepWidth;
  const getY = (value: number) =>
    PLOT_BOTTOM - (value / axisMaximum) * (PLOT_BOTTOM - PLOT_TOP);
  const buildLinePath = (series: readonly number[]) =>
    series
      .map(
        (value, index) =>
          `${index === 0 ? 'M' : 'L'}${getX(index)} ${getY(value)}`,
      )
      .join('');
  const selectPoint = (event: GestureResponderEvent) =>
    setSelectedIndex(
      Math.floor((event.nativeEvent.locationX - PLOT_LEFT) / stepWidth),
    );

  function describePoint(point: ChartPoint, index: number): string {
    const previousValue = previousValues?.[index];
    return `${point.label}: ${formatValue(point.value)}${previousValue === undefined ? '' : ` (before: ${formatValue(previousValue)})`}`;
  }

  const selectedPoint = points[selectedIndex];
  const axisTextProps = {
    fill: colors.muted,
    fontSize: 11,
    fontFamily: 'Inter-Regular',
  };
  return (
    <View>
      <Text variant="badge" tone="secondary" className="min-h-4 text-right">
        {selectedPoint && describePoint(selectedPoint, selectedIndex)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${label}. ${points.map(describePoint).join(', ')}`}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
      >
        {/* Touches must land on the parent, so that locationX is relative to the chart. */}
        <View className="pointer-events-none">
          <Svg width="100%" height={HEIGHT}>
            {[0, axisMaximum / 2, axisMaximum].map(value => (
              <G key={value}>
                <Line
                  x1={PLOT_LEFT}
                  x2={width}
                  y1={getY(value)}
                  y2={getY(value)}
                  stroke={colors.line}
                />
                <SvgText
                  x={PLOT_LEFT - 6}
                  y={getY(value) + 4}
                  textAnchor="end"
                  {...axisTextProps}
                >
                  {formatAxisValue(value)}
                </SvgText>
              </G>
            ))}
            {points.map((point, index) =>
              index % labelInterval === 0 && getX(index) < width - 16 ? (
                <SvgText
                  key={index}
                  x={getX(index)}
                  y={HEIGHT - 4}
                  textAnchor="middle"
                  {...axisTextProps}
                >
                  {point.label}
                </SvgText>
              ) : null,
            )}
            {kind === 'bar' &&
              values.map((value, index) => (
                <Rect
                  key={index}
                  x={getX(index) - barWidth / 2}
                  y={getY(value)}
                  width={barWidth}
                  height={PLOT_BOTTOM - getY(value)}
                  rx={2}
                  fill={colors[tone]}
                />
              ))}
            {kind === 'line' && points.length > 0 && (
              <G>
                <Path
                  d={`${buildLinePath(values)}V${PLOT_BOTTOM}H${getX(0)}Z`}
                  fill={colors[tone]}
                  fillOpacity={0.15}
                />
                <Path
                  d={buildLinePath(values)}
                  fill="none"
                  stroke={colors[tone]}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                />
              </G>
            )}
            {previousValues && (
              <Path
                d={buildLinePath(previousValues)}
                fill="none"
                stroke={colors.neutral}
                strokeWidth={1.5}
                strokeDasharray="4 4"
              />
            )}
            {selectedPoint && (
              <Circle
                cx={getX(selectedIndex)}
                cy={getY(selectedPoint.value)}
                r={5}
                fill={colors.page}
                stroke={colors.ink}
                strokeWidth={2}
              />
            )}
          </Svg>
        </View>
      </View>
    </View>
  );
}
