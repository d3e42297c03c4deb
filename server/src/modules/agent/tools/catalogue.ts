import type { StepKind } from '@worksprig/core/agent';
import type { Operation } from '@worksprig/core/common';
import type { Context } from '../../../platform/context';
import { AGREEMENT_TOOLS } from './agreements';
import { BOOKING_PAGE_TOOLS } from './bookingPages';
import { CAMPAIGN_TOOLS } from './campaigns';
import { CONTACT_TOOLS } from './contacts';
import { CONTACT_SELECTION_TOOLS } from './contactSelections';
import { DESIGN_TOOLS } from './designs';
import { EVENT_TOOLS } from './events';
import { FOLLOW_UP_TOOLS } from './followUps';
import { PRESS_KIT_TOOLS } from './pressKits';
import { SEGMENT_TOOLS } from './segments';
import { SHIFT_TOOLS } from './shifts';
import { SITE_TOOLS } from './sites';
import type { WriteTool } from './writeTool';

export const WRITE_TOOLS = [
  ...CONTACT_TOOLS,
  ...CONTACT_SELECTION_TOOLS,
  ...SEGMENT_TOOLS,
  ...FOLLOW_UP_TOOLS,
  ...CAMPAIGN_TOOLS,
  ...EVENT_TOOLS,
  ...SHIFT_TOOLS,
  ...BOOKING_PAGE_TOOLS,
  ...DESIGN_TOOLS,
  ...AGREEMENT_TOOLS,
  ...SITE_TOOLS,
  ...PRESS_KIT_TOOLS,
];

export function listToolOperations({
  bindings,
}: Pick<Context, 'bindings'>): Operation[] {
  return bindings.handlers
    .map(handler => handler.operation)
    .filter(operation => operation.callers.includes('agent'));
}

export function findToolOperation(
  context: Context,
  name: string,
): Operation | undefined {
  return listToolOperations(context).find(operation => operation.name === name);
}

export function getToolKind(context: Context, name: string): StepKind {
  return findToolOperation(context, name)?.effect === 'read' ? 'read' : 'write';
}

export function getWriteTool(name: string): WriteTool {
  const tool = WRITE_TOOLS.find(({ operation }) => operation.name === name);
  if (!tool) {
    throw new Error(`WRITE_TOOLS has no entry for operation ${name}`);
  }
  return tool;
}

/** The first clause of the operation's summary. */
export function getShortSummary({ summary }: Operation): string {
  return summary.replace(/[;.].*/, '');
}
