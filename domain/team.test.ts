import { buildUser } from '../test-utils/factories/establishment';
import { canDeleteAccount } from './team';

describe('canDeleteAccount', () => {
  it.each([
    ['manager', { role: 'staff' }, false],
    ['manager', { role: 'staff', active: false }, true],
    ['manager', { role: 'manager' }, true],
    ['staff', { role: 'staff' }, true],
  ] as const)(
    'given the role %s and a colleague with %j returns %s',
    (role, colleagueFields, expected) => {
      const member = buildUser('manager', { role });

      expect(canDeleteAccount(member, [member, buildUser('staff', colleagueFields)])).toBe(
        expected,
      );
    },
  );

  it('does not count a deactivated manager', () => {
    const manager = buildUser('manager');
    const formerManager = buildUser('manager', { id: 'former-manager', active: false });

    expect(canDeleteAccount(manager, [manager, formerManager, buildUser('staff')])).toBe(false);
  });
});
