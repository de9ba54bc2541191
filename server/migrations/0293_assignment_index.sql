-- A batch of a daily export looks up some members of one period.
drop index attendance_assignments_period_id_idx;
create index on attendance_assignments (period_id, user_id);
