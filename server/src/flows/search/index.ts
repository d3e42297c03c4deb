import { SEARCH_TYPES, searchWorkspace } from '@worksprig/core/search';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { SEARCH_SOURCES } from './sources';

const searchHandler = defineHandler(
  searchWorkspace,
  async (context, { q, type: requestedType, limit }) => {
    const types = requestedType ? [requestedType] : SEARCH_TYPES;
    const groups = await Promise.all(
      types.map(async type => ({
        type,
        // The extra match shows that the group is truncated.
        matches: await SEARCH_SOURCES[type](context, { q, limit: limit + 1 }),
      })),
    );
    return {
      items: groups.flatMap(({ type, matches }) =>
        matches.slice(0, limit).map(match => ({ ...match, type })),
      ),
      truncatedTypes: groups
        .filter(({ matches }) => matches.length > limit)
        .map(({ type }) => type),
    };
  },
);

export const searchFlow: ServerModule = { handlers: [searchHandler] };
