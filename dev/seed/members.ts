import { assignRole } from '@/functions/moderation/roles';
import { drawPortrait } from '../world/portrait';
import { MODERATOR_ID, type Stage } from './stage';
import { asJpeg, uploadFile } from './upload-photo';

interface SampleMember {
  id: string;
  handle: string;
  displayName: string;
  about?: string;
}

export const SAMPLE_PASSWORD = 'sunset-bench';

export const SAMPLE_MEMBERS: SampleMember[] = [
  { id: 'lena', handle: 'lena', displayName: 'Lena Vogt', about: 'a regular: start here' },
  { id: 'kofi', handle: 'kofi_walks', displayName: 'Kofi' },
  { id: MODERATOR_ID, handle: 'mira', displayName: 'Mira Aydın', about: 'a moderator' },
  { id: 'jonas', handle: 'jonas_b', displayName: 'Jonas' },
  { id: 'yuki', handle: 'yuki', displayName: 'Yuki Mori' },
  { id: 'amara', handle: 'amara', displayName: 'Amara' },
  { id: 'theo', handle: 'theo_outside', displayName: 'Théo Marchand' },
  { id: 'sofia', handle: 'sofia_sol', displayName: 'Sofía' },
  { id: 'emil', handle: 'emil', displayName: 'Emil Brandt' },
  { id: 'noor', handle: 'noor', displayName: 'Noor' },
  { id: 'ida', handle: 'ida_at_dusk', displayName: 'Ida Lindqvist' },
  { id: 'pavel', handle: 'pavel', displayName: 'Pavel' },
];

export function emailOf({ id }: Pick<SampleMember, 'id'>): string {
  return `${id}@highground.test`;
}

export async function seedMembers(stage: Stage): Promise<void> {
  const server = await stage.server();
  for (const [index, member] of SAMPLE_MEMBERS.entries()) {
    const { id, handle, displayName } = member;
    await server.auth.createUser({
      uid: id,
      email: emailOf(member),
      emailVerified: true,
      password: SAMPLE_PASSWORD,
    });
    const avatarUrl = await uploadFile(id, await asJpeg(Buffer.from(drawPortrait(index)), 400));
    await stage.act(id, 'createProfile', {
      handle,
      displayName,
      avatarUrl,
      birthDate: `${1986 + index}-05-14`,
    });
    stage.memberIds.push(id);
  }
  await assignRole(server, MODERATOR_ID, 'moderator');
}
