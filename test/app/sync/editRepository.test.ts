import { createEditRepository } from '../../../src/repositories/editRepository';

test('an edit that Android could not read back is not stored', async () => {
  const repository = createEditRepository(['server', 'user', 'workspace']);
  // Each of these characters is three bytes long.
  const edit = { id: 'large', input: { notes: '字'.repeat(700_000) } };

  await expect(repository.write(edit)).rejects.toThrow('MAX_EDIT_BYTES');
  expect(await repository.list()).toEqual([]);
});
