import { isDeepStrictEqual } from 'node:util';
import type { LocalizedText } from '../../language.js';
import type { NewAuditEntry } from '../audit/service.js';
import type { Website } from './schemas.js';

const CONTENT_FIELDS = [
  'title',
  'intro',
  'logoUrl',
  'accentColor',
  'language',
  'sections',
] as const;

/** One entry per kind of change, since the app merges several offline edits into one request. */
export function buildAuditEntries(previous: Website, website: Website): NewAuditEntry[] {
  const entries: NewAuditEntry[] = [];
  function addEntry(action: string, summary: LocalizedText): void {
    entries.push({ category: 'website', recordId: website.id, action, summary });
  }

  if (CONTENT_FIELDS.some((field) => !isDeepStrictEqual(previous[field], website[field]))) {
    addEntry('website_edited', { en: 'Edited the website', zh: '编辑了网站' });
  }
  if (website.slug !== previous.slug) {
    addEntry('website_slug_changed', {
      en: `Changed the website’s address from “${previous.slug}” to “${website.slug}”`,
      zh: `将网站地址从“${previous.slug}”改为“${website.slug}”`,
    });
  }
  if (website.published && !previous.published) {
    addEntry('website_published', { en: 'Published the website', zh: '发布了网站' });
  }
  if (!website.published && previous.published) {
    addEntry('website_unpublished', { en: 'Unpublished the website', zh: '取消发布了网站' });
  }
  if (website.reviewsPosts !== previous.reviewsPosts) {
    addEntry('post_review_changed', {
      en: `Turned ${website.reviewsPosts ? 'on' : 'off'} review of community posts`,
      zh: `${website.reviewsPosts ? '开启' : '关闭'}了留言审核`,
    });
  }
  return entries;
}
