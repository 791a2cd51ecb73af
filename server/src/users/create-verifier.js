import { emailSchema } from '../common/schemas.js';
import { UsersRepository } from './users.repository.js';

/** Makes the account at `address` a verifier. It is named by its email until they edit their profile. */
export function createVerifier(database, address, now) {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) {
    throw new Error(`"${address}" is not an email address`);
  }
  const usersRepository = new UsersRepository(database);
  return database.runInTransaction(async () => {
    const user = await usersRepository.findOrCreateUser(email, now);
    if (user.role === null) {
      await usersRepository.updateUser(user.id, {
        role: 'verifier',
        status: 'verified',
        displayName: email,
      });
    } else if (user.role !== 'verifier') {
      throw new Error(`${email} already has role=${user.role}; use another address`);
    }
    return email;
  });
}
