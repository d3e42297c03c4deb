import {
  convertToScreenPoint,
  listCorners,
  listHandles,
  type Guides,
  type Handle,
  type Layer,
  type Size,
  type Viewport,
} from '@worksprig/core/designs';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { THEME_COLORS } from '../../../theme/colors';

// These are drawn over the user's artwork, which does not follow the app's theme.
const {
  info: SELECTION_COLOR,
  page: HANDLE_COLOR,
  danger: GUIDE_COLOR,
} = THEME_COLORS.light;
const ROTATE_ARROW_PATH = 'M5 2A5.4 5.4 0 1 1 4.4 -3.1M5 -6.2V-2.6H1.4';

function HandleShape({ action, direction }: Handle) {
  if (action === 'rotate') {
    return (
      <>
        <Circle r={12} />
        <Path
          d={ROTATE_ARROW_PATH}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </>
    );
  }
  if (direction.x !== 0 && direction.y !== 0) {
    return <Circle r={7} />;
  }
  const [width, height] = direction.x === 0 ? [18, 7] : [7, 18];
  return (
    <Rect
      x={-width / 2}
      y={-height / 2}
      width={width}
      height={height}
      rx={3.5}
    />
  );
}

export function SelectionOverlay({
  layer,
  viewport,
}: {
  layer: Layer;
  viewport: Viewport;
}) {
  const corners = listCorners(layer).map(corner =>
    convertToScreenPoint(viewport, corner),
  );
  return (
    <G fill={HANDLE_COLOR} stroke={SELECTION_COLOR} strokeWidth={1.75}>
      <Path
        d={`M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`}
        fill="none"
        strokeDasharray={layer.isLocked || layer.isHidden ? [5, 4] : undefined}
      />
      {listHandles(layer, viewport.scale).map(handle => {
        const { x, y } = convertToScreenPoint(viewport, handle.position);
        const name = `${handle.action} ${handle.direction.x} ${handle.direction.y}`;
        return (
          <G
            key={name}
            testID={name}
            transform={`translate(${x} ${y}) rotate(${layer.rotation})`}
          >
            <HandleShape {...handle} />
          </G>
        );
      })}
    </G>
  );
}

export function SnapGuides({
  guides,
  viewport,
  area,
}: {
  guides: Guides;
  viewport: Viewport;
  area: Size;
}) {
  const { x, y } = convertToScreenPoint(viewport, {
    x: guides.x ?? 0,
    y: guides.y ?? 0,
  });
  return (
    <G stroke={GUIDE_COLOR}>
      {guides.x !== undefined && <Line x1={x} x2={x} y1={0} y2={area.height} />}
      {guides.y !== undefined && <Line x1={0} x2={area.width} y1={y} y2={y} />}
    </G>
  );
}
