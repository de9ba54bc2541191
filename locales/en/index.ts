import account from './account.json';
import appLock from './appLock.json';
import auth from './auth.json';
import chat from './chat.json';
import circles from './circles.json';
import common from './common.json';
import markdown from './markdown.json';
import media from './media.json';
import members from './members.json';
import news from './news.json';
import notes from './notes.json';
import notifications from './notifications.json';
import orgs from './orgs.json';
import outbox from './outbox.json';
import settings from './settings.json';

export const en = {
  account,
  appLock,
  auth,
  chat,
  circles,
  common,
  markdown,
  media,
  members,
  news,
  notes,
  notifications,
  orgs,
  outbox,
  settings,
};
