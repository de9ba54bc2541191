import type { WebsiteSection } from '@/src/services/api/generated';

export const MAX_INTRO_LENGTH = 1000;
export const MAX_SECTION_COUNT = 30;
export const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
export const SLUG_PATTERN = /^(?=.{3,60}$)[a-z0-9]+(-[a-z0-9]+)*$/i;
const MAX_TOTAL_BODY_LENGTH = 100_000;

export function normalizeSlug(text: string): string {
  return text.trim().toLowerCase();
}

/** The length that the other sections leave for the body of the section `sectionId`. */
export function getMaxBodyLength(sections: WebsiteSection[], sectionId: string): number {
  return sections
    .filter(({ id }) => id !== sectionId)
    .reduce((length, { bodyMarkdown }) => length - bodyMarkdown.length, MAX_TOTAL_BODY_LENGTH);
}
