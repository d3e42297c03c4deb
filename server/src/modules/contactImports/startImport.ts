import { findSettingsErrors } from '@worksprig/core/contactImports';
import type { WorkspaceContext } from '../../platform/context';
import { ValidationError } from '../../platform/errors';
import { enqueueJob } from '../../platform/jobs/job';
import { importContactsJob } from './importJob';
import { matchImportInStatus } from './importRecords';
import {
  createAlreadyStartedError,
  resolveDraft,
  type SettingsInput,
} from './resolveDraft';
import { contactImports } from './tables';

export async function startContactImport(
  context: WorkspaceContext,
  input: SettingsInput,
) {
  const { settings, ambiguousDate } = await resolveDraft(context, input);
  const errors = findSettingsErrors(settings);
  if (ambiguousDate && !settings.dateOrder) {
    errors.dateOrder = `The date ${ambiguousDate} could be day first or month first. Choose which.`;
  }
  if (Object.keys(errors).length > 0) {
    throw new ValidationError(errors);
  }

  const [startedImport] = await context.db
    .update(contactImports)
    .set({ ...settings, status: 'running' })
    .where(matchImportInStatus(context, input.id, 'draft'))
    .returning();
  if (!startedImport) {
    throw createAlreadyStartedError();
  }
  await enqueueJob(context, importContactsJob, {
    workspaceId: context.workspace.id,
    importId: input.id,
  });
  return startedImport;
}
