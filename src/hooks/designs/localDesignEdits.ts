import {
  createDesign,
  deleteDesign,
  type Design,
  type DesignSummary,
} from '@worksprig/core/designs';
import type { EditQueueState } from '../../sync/editQueue';

/** Applies the edits that `stored` does not include yet. Returns undefined for a deleted or unknown design. */
export function applyLocalEdits<Stored extends Design | DesignSummary>(
  id: string,
  stored: Stored | undefined,
  { acceptedEdits, pendingEdits }: EditQueueState,
): (Stored & Partial<Design>) | undefined {
  const accepted = acceptedEdits.filter(edit => edit.recordId === id);
  const pending = pendingEdits.filter(
    edit =>
      edit.recordId === id && !accepted.some(other => other.id === edit.id),
  );
  if (
    [...accepted, ...pending].some(
      edit => edit.operationName === deleteDesign.name,
    )
  ) {
    return undefined;
  }

  const lastSaved = accepted.at(-1)?.output as Design | undefined;
  let design: object | undefined =
    lastSaved && lastSaved.version > (stored?.version ?? 0)
      ? lastSaved
      : stored;
  for (const { operationName, input, createdAt } of pending) {
    const base =
      operationName === createDesign.name ? { version: 1, createdAt } : design;
    design = base && { ...base, ...input, updatedAt: createdAt };
  }
  return design as (Stored & Partial<Design>) | undefined;
}

/** The list with local edits applied, including designs that so far exist only on this device. */
export function applyLocalEditsToList(
  summaries: DesignSummary[],
  state: EditQueueState,
): DesignSummary[] {
  const summariesById = new Map(
    summaries.map(summary => [summary.id, summary]),
  );
  const createdIds = [...state.acceptedEdits, ...state.pendingEdits]
    .filter(edit => edit.operationName === createDesign.name)
    .map(edit => edit.recordId);

  return [
    ...new Set([...createdIds.reverse(), ...summariesById.keys()]),
  ].flatMap(id => {
    const design = applyLocalEdits(id, summariesById.get(id), state);
    return design?.slides
      ? {
          ...design,
          firstSlide: design.slides[0]!,
          slideCount: design.slides.length,
        }
      : (design ?? []);
  });
}
