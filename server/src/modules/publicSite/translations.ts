import { MAX_NAME_LENGTH } from '../../http/schemas.js';
import type { Language } from '../../language.js';
import { MAX_POST_LENGTH } from '../community/schemas.js';

const ENGLISH = {
  locale: 'en-US',
  skipLink: 'Skip to content',
  navigation: 'Sections',
  learnMore: 'Learn more',
  board: 'Community',
  boardIntro: 'Ask a question, share an idea or just say hello.',
  noPosts: 'No posts yet. Be the first to write one.',
  allPosts: 'See all posts',
  olderPosts: 'Older posts',
  newestPosts: 'Newest posts',
  writePost: 'Write a post',
  nameLabel: 'Your name',
  textLabel: 'Your message',
  honeypotLabel: 'Leave this field empty',
  submit: 'Post',
  publicHint: 'Your name and message will be public.',
  reviewHint: 'Your name and message will be public once we have reviewed them.',
  previewHint: 'Posting is turned off in this preview.',
  results: {
    posted: 'Thank you. Your post is on the board.',
    unreviewed: 'Thank you. Your post will appear once we have reviewed it.',
  },
  nameError: `Enter your name, in at most ${MAX_NAME_LENGTH} characters.`,
  textError: `Write a message of at most ${MAX_POST_LENGTH} characters.`,
  invalidForm: 'Your post wasn’t sent. Check it and try again.',
  describeRateLimit: (minuteCount: number) =>
    `Your post wasn’t sent, because there have been too many. Try again in ${minuteCount} min.`,
  unavailableTitle: 'This site is not available',
  unavailableHint: 'It may have moved, or not be published yet. Check the address or try later.',
};
type SiteTranslations = typeof ENGLISH;

const CHINESE: SiteTranslations = {
  locale: 'zh-CN',
  skipLink: '跳到正文',
  navigation: '栏目',
  learnMore: '了解更多',
  board: '社区',
  boardIntro: '欢迎提问、分享想法或打个招呼。',
  noPosts: '还没有留言，来写第一条吧。',
  allPosts: '查看全部留言',
  olderPosts: '更早的留言',
  newestPosts: '最新留言',
  writePost: '写留言',
  nameLabel: '你的称呼',
  textLabel: '留言内容',
  honeypotLabel: '此项请留空',
  submit: '发布',
  publicHint: '你的称呼和留言将公开显示。',
  reviewHint: '你的称呼和留言将在审核通过后公开显示。',
  previewHint: '预览时无法留言。',
  results: {
    posted: '谢谢，你的留言已发布。',
    unreviewed: '谢谢，你的留言将在审核通过后显示。',
  },
  nameError: `请填写称呼，最多 ${MAX_NAME_LENGTH} 个字。`,
  textError: `请填写留言，最多 ${MAX_POST_LENGTH} 个字。`,
  invalidForm: '留言未发送，请检查后重试。',
  describeRateLimit: (minuteCount) => `留言过于频繁，未能发送。请在 ${minuteCount} 分钟后重试。`,
  unavailableTitle: '此网站暂时无法访问',
  unavailableHint: '它可能已更换地址或尚未发布。请检查网址，或稍后再试。',
};

export const SITE_TRANSLATIONS: Record<Language, SiteTranslations> = { en: ENGLISH, zh: CHINESE };
