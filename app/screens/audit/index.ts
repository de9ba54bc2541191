import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import { AuditLogScreen } from './AuditLogScreen';

export type AuditParamList = { AuditLog: undefined };

export const auditFeature: AppFeature = {
  screens: { AuditLog: { component: restrictToAdmins(AuditLogScreen, 'audit.title') } },
  managementTools: [
    {
      order: 80,
      labelKey: 'audit.title',
      icon: 'shield-checkmark',
      color: 'navy',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('AuditLog'),
    },
  ],
};
