import { foldText, type ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/designs';
import {
  assignSlideIds,
  createBlankSlide,
  designSchema,
  fillTemplate,
  listImageLayers,
  setLayerProps,
  type Layer,
  type Slide,
} from '@worksprig/core/designs';
import type { WorkspaceContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { matchRecord, requireRow } from '../../platform/database/queries';
import { VersionConflictError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import { getImages, setFileReferences } from '../files';
import { buildRecordValues } from '../workspaces';
import { designs } from './tables';

/** Records which images the design uses, and returns `slides` with their ids and aspect ratios set. */
async function prepareSlides(
  context: WorkspaceContext,
  designId: string,
  slides: Slide[],
): Promise<Slide[]> {
  const fileIds = listImageLayers(slides).map(layer => layer.props.fileId);
  const images = await getImages(context, fileIds);
  await setFileReferences(context, { type: 'design', id: designId }, fileIds);

  function setAspectRatio(layer: Layer): Layer {
    if (layer.type !== 'image') {
      return layer;
    }
    const { width, height } = images.get(layer.props.fileId)!;
    return setLayerProps(layer, { aspectRatio: width! / height! });
  }
  return assignSlideIds(slides).map(slide => ({
    ...slide,
    layers: slide.layers.map(setAspectRatio),
  }));
}

export async function createDesign(
  context: WorkspaceContext,
  {
    id = generateId(),
    slides = [createBlankSlide()],
    ...fields
  }: ParsedInput<typeof operations.createDesign>,
) {
  const values = {
    ...fields,
    ...buildRecordValues(context),
    id,
    searchText: foldText(fields.title),
    slides: await prepareSlides(context, id, slides),
    updatedAt: getInstant(context.clock),
  };
  return requireRow(
    await context.db.insert(designs).values(values).returning(),
    'design',
  );
}

export function createDesignFromTemplate(
  context: WorkspaceContext,
  {
    id,
    template,
    title,
    ...text
  }: ParsedInput<typeof operations.createDesignFromTemplate>,
) {
  const fields = fillTemplate(template, {
    ...text,
    footer: text.footer || context.workspace.name,
  });
  return createDesign(context, { ...fields, id, title: title ?? fields.title });
}

export async function updateDesign(
  context: WorkspaceContext,
  { id, version, title, slides }: ParsedInput<typeof operations.updateDesign>,
) {
  const isDesign = matchRecord(context, designs, id);
  const current = requireRow(
    await context.db.select().from(designs).where(isDesign).for('update'),
    'design',
  );
  if (current.version !== version) {
    throw new VersionConflictError('design', designSchema.parse(current));
  }
  const values = {
    title,
    searchText: title && foldText(title),
    slides: slides && (await prepareSlides(context, id, slides)),
    version: version + 1,
    updatedAt: getInstant(context.clock),
  };
  return requireRow(
    await context.db.update(designs).set(values).where(isDesign).returning(),
    'design',
  );
}

export async function deleteDesign(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const deleted = requireRow(
    await context.db
      .delete(designs)
      .where(matchRecord(context, designs, id))
      .returning({ id: designs.id }),
    'design',
  );
  await setFileReferences(context, { type: 'design', id }, []);
  return deleted;
}
