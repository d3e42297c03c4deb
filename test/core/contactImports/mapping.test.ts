import {
  buildCustomTarget,
  getColumnTarget,
  setColumnTarget,
} from '@worksprig/core/contactImports';
import { expect, test } from 'vitest';

const MAPPING = { email: ['Mail'], phone: ['Mobile', 'Home'] };

test('moving a column removes it from its previous field', () => {
  expect(setColumnTarget(MAPPING, 'Mobile', 'email')).toEqual({
    email: ['Mail', 'Mobile'],
    phone: ['Home'],
  });
});

test('a field that loses its last column leaves the mapping', () => {
  expect(setColumnTarget(MAPPING, 'Mail', '')).toEqual({
    phone: MAPPING.phone,
  });
});

test('a custom field may have the name of a built-in one', () => {
  const target = buildCustomTarget('email');

  const mapping = setColumnTarget(MAPPING, 'Other', target);

  expect(mapping).toEqual({ ...MAPPING, customFields: { email: ['Other'] } });
  expect(getColumnTarget(mapping, 'Other')).toBe(target);
});
