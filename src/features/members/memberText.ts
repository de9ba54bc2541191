import type { Member } from '@/src/services/api/generated';

/** The line under a member's name. Empty when nothing is known. */
export function describeJob(member: Pick<Member, 'position' | 'departmentName'>): string {
  return [member.position, member.departmentName].filter(Boolean).join(' · ');
}
