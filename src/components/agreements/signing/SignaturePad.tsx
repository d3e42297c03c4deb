import {
  buildStrokePath,
  INK_COLOR,
  type Point,
  type Stroke,
} from '@worksprig/core/agreements';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { THEME_COLORS } from '../../../theme/colors';

interface SignaturePadProps {
  strokes: Stroke[];
  /** Called at the end of each stroke. */
  onChange(strokes: Stroke[]): void;
}

function clampOffset(offset: number, maximum: number): number {
  return Number(Math.min(Math.max(offset, 0), maximum).toFixed(1));
}

const GESTURE_ROOT_STYLE = { flexShrink: 1 };

/** On Android a sheet needs its own gesture root, and a scroll view outside that root cancels a vertical stroke. */
export function SignatureGestureRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={GESTURE_ROOT_STYLE}>
      {children}
    </GestureHandlerRootView>
  );
}

/** Place it in a sheet whose `ScrollWrapper` is `SignatureGestureRoot`. */
export function SignaturePad({ strokes, onChange }: SignaturePadProps) {
  const padSize = useRef({ width: Infinity, height: Infinity });
  // Gesture events can arrive faster than renders, so the stroke in progress lives in a ref.
  const activeStroke = useRef<Stroke>([]);
  const [activePath, setActivePath] = useState('');

  function addPoint({ x, y }: { x: number; y: number }) {
    const point: Point = [
      clampOffset(x, padSize.current.width),
      clampOffset(y, padSize.current.height),
    ];
    activeStroke.current.push(point);
    setActivePath(buildStrokePath([activeStroke.current]));
  }

  function finishStroke() {
    if (activeStroke.current.length > 0) {
      onChange([...strokes, activeStroke.current]);
    }
    activeStroke.current = [];
    setActivePath('');
  }

  const drawGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(0)
    .withTestId('signature-pad')
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

  return (
    <View className="h-48 overflow-hidden rounded-lg border border-outline bg-white">
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          className="flex-1 web:cursor-crosshair"
          onLayout={({ nativeEvent }) => {
            padSize.current = nativeEvent.layout;
          }}
        >
          <View className="pointer-events-none flex-1">
            <Svg width="100%" height="100%">
              <Line
                x1="6%"
                x2="94%"
                y1="76%"
                y2="76%"
                stroke={THEME_COLORS.light.outline}
              />
              <Path
                d={buildStrokePath(strokes) + activePath}
                fill="none"
                stroke={INK_COLOR}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
