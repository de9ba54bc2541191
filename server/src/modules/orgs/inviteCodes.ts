import { randomInt } from 'node:crypto';

// Omits characters that are easily confused: 0 and O; 1, I and L; 5 and S; 2 and Z; 8 and B; U and V.
const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const INVITE_CODE_LENGTH = 8;

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export function normalizeInviteCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}
