import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import type { Candidate, JobOpening } from '@/src/services/api/generated';
import { CandidateBoardScreen } from './CandidateBoardScreen';
import { CandidateFormScreen } from './CandidateFormScreen';
import { CandidateScreen } from './CandidateScreen';
import { JobOpeningFormScreen } from './JobOpeningFormScreen';
import { JobOpeningsScreen } from './JobOpeningsScreen';

export type RecruitmentParamList = {
  JobOpenings: undefined;
  JobOpeningForm: { opening?: JobOpening };
  CandidateBoard: { openingId: string };
  Candidate: { openingId: string; candidateId: string };
  CandidateForm: { openingId: string; candidate?: Candidate };
};

export const recruitmentFeature: AppFeature = {
  screens: {
    JobOpenings: {
      component: restrictToAdmins(JobOpeningsScreen, 'recruitment.title'),
      path: 'job-openings',
    },
    JobOpeningForm: { component: restrictToAdmins(JobOpeningFormScreen, 'recruitment.title') },
    CandidateBoard: {
      component: restrictToAdmins(CandidateBoardScreen, 'recruitment.title'),
      path: 'job-openings/:openingId',
    },
    Candidate: { component: restrictToAdmins(CandidateScreen, 'recruitment.title') },
    CandidateForm: { component: restrictToAdmins(CandidateFormScreen, 'recruitment.title') },
  },
};
