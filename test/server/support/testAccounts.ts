import {
  requestSignInCode,
  updateProfile,
  verifySignIn,
} from '@worksprig/core/accounts';
import { createWorkspace } from '@worksprig/core/workspaces';
import { createTestClient, generateEmail } from './testClient';

export function extractCode(message) {
  return message.subject.match(/\d{6}/)[0];
}

/** Returns the first URL in the text part of `message` that contains `fragment`. */
export function extractLink(message, fragment) {
  const link = message.text
    .match(/https?:\/\/\S+/g)
    ?.find(url => url.includes(fragment));
  if (!link) {
    throw new Error(`No link containing "${fragment}" in: ${message.text}`);
  }
  return link;
}

/** Signs in over HTTP. `server` needs `url` and `readNextMail(recipient, trigger)`. */
export async function signInUser(
  server,
  { email = generateEmail(), name, ...verifyInput } = {},
) {
  const guest = createTestClient(server.url);
  const message = await server.readNextMail(email, () =>
    guest.call(requestSignInCode, { email }),
  );
  const grant = await guest.call(verifySignIn, {
    email,
    code: extractCode(message),
    ...verifyInput,
  });
  const client = createTestClient(server.url, {
    Authorization: `Bearer ${grant.sessionToken}`,
  });
  const user = name ? await client.call(updateProfile, { name }) : grant.user;
  return { ...client, ...grant, user };
}

export function selectWorkspace(server, account, workspace) {
  return {
    ...account,
    ...createTestClient(server.url, {
      ...account.headers,
      'X-Workspace-Id': workspace.id,
    }),
    workspace,
  };
}

export async function createWorkspaceOwner(
  server,
  { workspace: workspaceFields, ...signInOptions } = {},
) {
  const account = await signInUser(server, {
    name: 'Olivia Owner',
    ...signInOptions,
  });
  const workspace = await account.call(createWorkspace, {
    name: 'Harbour Studio',
    timeZone: account.user.timeZone,
    postalAddress: '1 Quay Street, Bristol',
    ...workspaceFields,
  });
  return selectWorkspace(server, account, workspace);
}
