import type { ToolArguments } from '@worksprig/core/agent';
import {
  createDesignFromTemplate,
  fillTemplate,
} from '@worksprig/core/designs';
import { View } from 'react-native';
import { FittedSlidePicture } from '../../designs/scene/SlidePicture';

/** The first slide of the design that `args` would create. */
export function DesignPreview({ args }: { args: ToolArguments }) {
  const input = createDesignFromTemplate.input.parse(args);
  const design = fillTemplate(input.template, input);
  const [slide] = design.slides;
  return (
    <View className="h-64 rounded-lg bg-raised p-3">
      {slide && <FittedSlidePicture slide={slide} slideSize={design} />}
    </View>
  );
}
