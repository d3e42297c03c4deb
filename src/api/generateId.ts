import { v4 as generateUuid } from 'uuid';

export function generateId(): string {
  return generateUuid();
}
