import { beforeEach } from 'vitest';
import type { TestMember } from '../../support/server';
import { PHONE_POSITION, useApp } from './app';

/** Like `useApp`, with a member and the place "Bar Candil" where the phone stands. */
export function usePostingApp() {
  const app = useApp();
  const member = {} as TestMember;
  const place = { id: '' };
  beforeEach(async () => {
    Object.assign(member, await app.server.createMember());
    Object.assign(place, await member.createPlace({ name: 'Bar Candil', ...PHONE_POSITION }));
  });
  return { ...app, member, place };
}
