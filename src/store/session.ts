import { userSchema } from '@worksprig/core/accounts';
import { workspaceSchema, type Workspace } from '@worksprig/core/workspaces';
import { atom, selector } from 'recoil';
import * as z from 'zod';

export const sessionSchema = z.object({
  user: userSchema,
  /** Undefined until first loaded. */
  workspaces: z.array(workspaceSchema).optional(),
  selectedWorkspaceId: z.string().optional(),
});

export type Session = z.infer<typeof sessionSchema>;

/** Undefined when signed out. Tokens stay inside the HTTP client. */
export const sessionState = atom<Session | undefined>({
  key: 'session',
  default: undefined,
});

export const workspaceState = selector<Workspace | undefined>({
  key: 'workspace',
  get({ get }) {
    const { workspaces = [], selectedWorkspaceId } = get(sessionState) ?? {};
    return (
      workspaces.find(({ id }) => id === selectedWorkspaceId) ?? workspaces[0]
    );
  },
});
