import type { ReactNode } from 'react';
import type { IconName } from '../../theme/iconNames';

export interface TypedBlock {
  type: string;
}

/** How `BlockEditor` offers, shows and edits one type of block. */
export interface BlockDefinition<Block extends TypedBlock = TypedBlock> {
  label: string;
  icon: IconName;
  createBlock(): Block;
  /** What the block shows while it is collapsed. */
  renderSummary(block: Block): ReactNode;
  /** The block's form fields. `path` is its own path in the form, such as `bodyBlocks.2`. */
  renderFields?(path: string): ReactNode;
}

/** A definition for each member of a union of blocks, in the order in which they are offered. */
export type BlockDefinitions<Block extends TypedBlock> = {
  [Type in Block['type']]: BlockDefinition<Extract<Block, { type: Type }>>;
};
