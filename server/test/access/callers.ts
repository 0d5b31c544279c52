import type { TestFixture } from '../test-fixture';
import type { TestServer } from '../test-server';

/** Returns one client per kind of caller. `outsider` manages another establishment. */
export async function createCallers(server: TestServer, fixture: TestFixture) {
  const { manager, staff, addStaffMember } = fixture;
  const [otherStaff, deactivated, outsider] = await Promise.all([
    addStaffMember(),
    addStaffMember(),
    server.signUp({ establishmentName: 'La Marée' }),
  ]);
  await manager.pushRow('users', { ...deactivated.user, role: 'manager', active: false });
  return { anonymous: server, staff, otherStaff, manager, deactivated, outsider };
}

export type Callers = Awaited<ReturnType<typeof createCallers>>;
