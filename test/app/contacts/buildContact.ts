import { FIXTURE_CONTACT } from '../../../dev/app/fixtures';

/** A higher `index` sorts earlier in the list. */
export function buildContact(index, fields) {
  return {
    ...FIXTURE_CONTACT,
    id: `10000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    email: `person${index}@example.com`,
    firstName: `Person ${index}`,
    lastName: '',
    ...fields,
  };
}
