import type { AppFeature, Shortcut } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import type { ApprovalRequest, ApprovalTemplate } from '@/src/services/api/generated';
import { ApprovalFormScreen } from './ApprovalFormScreen';
import { ApprovalRequestScreen } from './ApprovalRequestScreen';
import { TemplateFormScreen } from './TemplateFormScreen';
import { TemplateListScreen } from './TemplateListScreen';
import { TemplatePickerScreen } from './TemplatePickerScreen';

export type ApprovalsParamList = {
  ApprovalRequest: { requestId: string };
  ApprovalTemplatePicker: undefined;
  /** `initialValues` prefills fields by key, in the API's form: money is in minor units. */
  ApprovalForm: { templateId: string; initialValues?: ApprovalRequest['values'] };
  ApprovalTemplates: undefined;
  ApprovalTemplateForm: { template: ApprovalTemplate } | undefined;
};

const REQUEST_SHORTCUT: Omit<Shortcut, 'order'> = {
  labelKey: 'approvals.request',
  icon: 'checkmark-done',
  color: 'amber',
  onPress: (navigation) => navigation.navigate('ApprovalTemplatePicker'),
};

export const approvalsFeature: AppFeature = {
  screens: {
    ApprovalRequest: { component: ApprovalRequestScreen, path: 'approval-requests/:requestId' },
    ApprovalTemplatePicker: { component: TemplatePickerScreen },
    ApprovalForm: { component: ApprovalFormScreen },
    ApprovalTemplates: {
      component: restrictToAdmins(TemplateListScreen, 'approvals.templates.title'),
    },
    ApprovalTemplateForm: {
      component: restrictToAdmins(TemplateFormScreen, 'approvals.templates.title'),
    },
  },
  quickActions: [{ ...REQUEST_SHORTCUT, order: 40 }],
  managementTools: [
    {
      order: 30,
      labelKey: 'approvals.templates.title',
      icon: 'checkmark-done',
      color: 'amber',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('ApprovalTemplates'),
    },
    { ...REQUEST_SHORTCUT, order: 35, isVisible: (org) => !isAdmin(org) },
  ],
};
