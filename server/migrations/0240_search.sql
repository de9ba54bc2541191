-- A search reads only the rows that its caller may read, so these columns have no index of their
-- own. On messages one would also slow every send.

create function join_message_text(text text, attachment jsonb, card jsonb) returns text
language sql immutable parallel safe
return coalesce((card ->> 'title') || ' ', '') || text || coalesce(' ' || (attachment ->> 'name'), '');

create function join_text_fields(fields jsonb, field_values jsonb) returns text
language sql immutable parallel safe
return (
  select coalesce(string_agg(field_values ->> (field ->> 'key'), ' · '), '')
  from jsonb_array_elements(fields) as field where field ->> 'type' = 'text'
);

alter table messages add column search_text text not null
  generated always as (normalize_search_text(join_message_text(text, attachment, card))) stored;

alter table tasks add column search_text text not null
  generated always as (normalize_search_text(title || ' ' || description)) stored;

alter table approval_requests add column search_text text not null generated always as (
  normalize_search_text(template_name || ' ' || join_text_fields(fields, field_values))
) stored;

alter table articles add column search_text text not null
  generated always as (normalize_search_text(title || ' ' || body_text)) stored;

alter table circle_posts add column search_text text not null
  generated always as (normalize_search_text(text)) stored;

alter table events add column search_text text not null
  generated always as (normalize_search_text(title || ' ' || coalesce(location, ''))) stored;
