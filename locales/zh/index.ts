import account from './account.json';
import affairs from './affairs.json';
import amount from './amount.json';
import appLock from './appLock.json';
import approvals from './approvals.json';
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
import tasks from './tasks.json';

export const zh = {
  account,
  affairs,
  amount,
  appLock,
  approvals,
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
  tasks,
};
