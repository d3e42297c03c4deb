import { createContext, type ComponentType } from 'react';

export interface InsertButtonProps {
  onInsert(text: string): void;
}

/** Lets the host of an editor offer placeholders, such as merge tags, in its text fields. */
export interface TextInserter {
  InsertButton: ComponentType<InsertButtonProps>;
  /** Shows the placeholders in `text` in a readable form. */
  formatText(text: string): string;
}

export const TextInserterContext = createContext<TextInserter | undefined>(
  undefined,
);
