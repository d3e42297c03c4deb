import type { Layer } from '@worksprig/core/designs';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';

export interface LayerControlsProps<L extends Layer> {
  editor: DesignEditor;
  layer: L;
}
