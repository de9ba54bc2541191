import {
  api,
  type Candidate,
  type CandidateStage,
  type JobOpening,
  type UpdateCandidateApiArg,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

type OpeningFields = Pick<JobOpening, 'title' | 'headcount' | 'open'>;
type CandidateFields = Pick<Candidate, 'name' | 'phone' | 'resume' | 'rating' | 'notes'>;

export function createJobOpening(
  orgId: string,
  fields: OpeningFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...fields, id: generateId() };
  const opening: JobOpening = {
    ...body,
    orgId,
    candidateCount: 0,
    hiredCount: 0,
    createdAt: new Date().toISOString(),
  };
  return submitWrite(
    api.endpoints.createJobOpening,
    { orgId, body },
    {
      summary: { titleKey: 'recruitment.opening', text: fields.title },
      change: { resource: 'job-openings', recordId: body.id, type: 'create', fields: opening },
    },
  );
}

export function updateJobOpening(
  opening: JobOpening,
  fields: OpeningFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(opening, fields);
  return submitWrite(
    api.endpoints.updateJobOpening,
    { orgId: opening.orgId, openingId: opening.id, body },
    {
      summary: { titleKey: 'recruitment.opening', text: fields.title },
      change: { resource: 'job-openings', recordId: opening.id, type: 'update', fields: body },
    },
  );
}

export function deleteJobOpening({
  orgId,
  id,
  title,
}: JobOpening): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteJobOpening,
    { orgId, openingId: id },
    {
      summary: { titleKey: 'recruitment.opening', text: title },
      change: { resource: 'job-openings', recordId: id, type: 'delete' },
    },
  );
}

export function createCandidate(
  orgId: string,
  openingId: string,
  { resume, ...fields }: CandidateFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...fields, id: generateId(), openingId, resumeUrl: resume?.url ?? null };
  const createdAt = new Date().toISOString();
  const candidate: Candidate = {
    ...body,
    orgId,
    resume,
    stage: 'applied',
    createdAt,
    stageChangedAt: createdAt,
  };
  return submitWrite(
    api.endpoints.createCandidate,
    { orgId, body },
    {
      orderingKey: openingId,
      summary: { titleKey: 'recruitment.candidate', text: fields.name },
      change: { resource: 'candidates', recordId: body.id, type: 'create', fields: candidate },
    },
  );
}

/** `derivedFields` are what the server computes from `body`. */
function patchCandidate(
  { orgId, id, openingId, name }: Candidate,
  body: UpdateCandidateApiArg['body'],
  derivedFields: Partial<Candidate> = {},
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateCandidate,
    { orgId, candidateId: id, body },
    {
      orderingKey: openingId,
      summary: { titleKey: 'recruitment.candidate', text: name },
      change: {
        resource: 'candidates',
        recordId: id,
        type: 'update',
        fields: { ...body, ...derivedFields },
      },
    },
  );
}

export function updateCandidate(
  candidate: Candidate,
  { resume, ...fields }: CandidateFields,
): AppThunk<Promise<WriteOutcome>> {
  const body = pickChangedFields(candidate, { ...fields, resumeUrl: resume?.url ?? null });
  return patchCandidate(candidate, body, { resume });
}

export function rateCandidate(
  candidate: Candidate,
  rating: number | null,
): AppThunk<Promise<WriteOutcome>> {
  return patchCandidate(candidate, { rating });
}

export function setCandidateStage(
  candidate: Candidate,
  stage: CandidateStage,
): AppThunk<Promise<WriteOutcome>> {
  return patchCandidate(candidate, { stage }, { stageChangedAt: new Date().toISOString() });
}

export function deleteCandidate({
  orgId,
  id,
  openingId,
  name,
}: Candidate): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteCandidate,
    { orgId, candidateId: id },
    {
      orderingKey: openingId,
      summary: { titleKey: 'recruitment.candidate', text: name },
      change: { resource: 'candidates', recordId: id, type: 'delete' },
    },
  );
}
