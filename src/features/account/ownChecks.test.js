import { createOwnCheck } from '../../../test/factories/account';
import { createProviderAdmin, createTeacher } from '../../../test/factories/users';
import { describeOwnCheck } from './ownChecks';

describe('a police vet that failed without a date', () => {
  const failure = { kind: 'police_vet', result: 'fail', checkedAt: null };

  it('shows when its file was sent', () => {
    const { subtitle } = describeOwnCheck(createOwnCheck(failure), createTeacher());

    expect(subtitle).toBe('Sent 2 Feb 2027');
  });

  it('has no subtitle without a file', () => {
    const check = createOwnCheck({ ...failure, file: null });

    expect(describeOwnCheck(check, createProviderAdmin()).subtitle).toBeNull();
  });
});
