alter type approval_action_type add value 'revoke';

-- A revoked request has state 'rejected' although every step was approved.
alter table approval_requests
  drop constraint approval_requests_check1,
  add check (state <> 'approved' or step = cardinality(approver_chain)),
  add check (state <> 'pending' or step < cardinality(approver_chain));
