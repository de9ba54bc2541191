-- Unread counts read these columns from the index. A conversation's rows are spread over the table.
alter table messages
  drop constraint messages_conversation_id_sequence_number_key,
  add constraint messages_conversation_id_sequence_number_key
    unique (conversation_id, sequence_number) include (sender_id, kind, is_recalled, mention_ids);
