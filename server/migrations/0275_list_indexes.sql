-- Derived from the task, like due_at, so that an index orders all tasks of a member.
alter table task_assignees add column task_created_at timestamptz(3);
update task_assignees set task_created_at = created_at from tasks where tasks.id = task_id;
alter table task_assignees alter column task_created_at set not null;
create index on task_assignees (org_id, user_id, task_created_at, task_id);
create index on tasks (org_id, creator_id, created_at, id);
drop index tasks_org_id_created_at_id_idx;

-- Counts read these small indexes instead of the tables.
create index on customers (org_id);
create index on memberships (org_id, employment_type, is_on_probation) where status = 'active';
