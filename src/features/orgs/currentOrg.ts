import { createContext } from 'react';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { Org } from '@/src/services/api/generated';

export const CurrentOrgContext = createContext<Org | null>(null);

export function useCurrentOrg(): Org {
  return useRequiredContext(CurrentOrgContext, 'CurrentOrgContext');
}

export function isAdmin(org: Org): boolean {
  return org.role === 'admin';
}

export function hasHrFeatures(org: Org): boolean {
  return org.type !== 'family';
}
