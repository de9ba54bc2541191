import account from './account.json';
import affairs from './affairs.json';
import amount from './amount.json';
import appLock from './appLock.json';
import approvals from './approvals.json';
import attendance from './attendance.json';
import audit from './audit.json';
import auth from './auth.json';
import chat from './chat.json';
import circles from './circles.json';
import common from './common.json';
import community from './community.json';
import customers from './customers.json';
import departments from './departments.json';
import equipment from './equipment.json';
import events from './events.json';
import exports from './exports.json';
import family from './family.json';
import files from './files.json';
import hr from './hr.json';
import imports from './imports.json';
import invitations from './invitations.json';
import markdown from './markdown.json';
import media from './media.json';
import members from './members.json';
import news from './news.json';
import notes from './notes.json';
import notifications from './notifications.json';
import offboarding from './offboarding.json';
import orgs from './orgs.json';
import outbox from './outbox.json';
import payroll from './payroll.json';
import records from './records.json';
import recruitment from './recruitment.json';
import redPackets from './redPackets.json';
import reminders from './reminders.json';
import rooms from './rooms.json';
import search from './search.json';
import settings from './settings.json';
import tasks from './tasks.json';
import wallet from './wallet.json';
import website from './website.json';

export const zh = {
  account,
  affairs,
  amount,
  appLock,
  approvals,
  attendance,
  audit,
  auth,
  chat,
  circles,
  common,
  community,
  customers,
  departments,
  equipment,
  events,
  exports,
  family,
  files,
  hr,
  imports,
  invitations,
  markdown,
  media,
  members,
  news,
  notes,
  notifications,
  offboarding,
  orgs,
  outbox,
  payroll,
  records,
  recruitment,
  redPackets,
  reminders,
  rooms,
  search,
  settings,
  tasks,
  wallet,
  website,
};
