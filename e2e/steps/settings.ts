import type { ApiClient } from '../../dev/ApiClient';
import type { Phone } from '../support/Phone';

export const TEAM_ROW = /^Équipe(?!ments)/;

export async function pressButtons(phone: Phone, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await phone.pressButton(name);
  }
}

/** Opens Settings from a tab, then presses each of buttonNames in turn. */
export async function openSettings(phone: Phone, ...buttonNames: (string | RegExp)[]) {
  await phone.openTab('Plus');
  await pressButtons(phone, /^Réglages/, ...buttonNames);
}

export function deactivateMember(manager: ApiClient, member: ApiClient, createdAt: string) {
  return manager.pushOperations([
    { table: 'users', payload: { ...member.session.user, active: false }, createdAt },
  ]);
}
