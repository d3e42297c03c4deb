export const operationSamples = {
  workspaces_create: () => ({
    name: 'Second Studio',
    timeZone: 'Europe/Paris',
  }),
  workspaces_get: owner => ({ id: owner.workspace.id }),
  workspaces_update: owner => ({
    id: owner.workspace.id,
    name: 'Renamed',
    timeZone: 'Asia/Tokyo',
    postalAddress: '2 New Street',
    replyTo: 'hello@example.com',
  }),
};
