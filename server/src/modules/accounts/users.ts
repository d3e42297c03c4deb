import type { User } from '@worksprig/core/accounts';
import { eq } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { requireRow } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { users } from './tables';

export async function getUser({ db }: Context, userId: string): Promise<User> {
  return requireRow(
    await db.select().from(users).where(eq(users.id, userId)),
    'user',
  );
}

export async function findUserByEmail(
  { db }: Context,
  email: string,
): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function createUser(
  { db, clock }: Context,
  fields: { email: string; timeZone?: string },
): Promise<User> {
  return requireRow(
    await db
      .insert(users)
      .values({ ...fields, createdAt: getInstant(clock) })
      .returning(),
    'user',
  );
}

export async function updateProfile(
  { db, actor }: UserContext,
  changes: Partial<Pick<User, 'name' | 'timeZone'>>,
): Promise<User> {
  const id = actor.userId;
  return requireRow(
    await db
      .update(users)
      .set({ ...changes, id })
      .where(eq(users.id, id))
      .returning(),
    'user',
  );
}
