-- The zone of the user's phone, in which quiet hours apply.
alter table users add column time_zone text not null default 'UTC';

create table notification_settings (
  user_id uuid primary key references users on delete cascade,
  muted_categories text[] not null,
  has_quiet_hours boolean not null,
  quiet_start_time text not null,
  quiet_end_time text not null,
  shows_message_text boolean not null
);
