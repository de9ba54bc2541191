import type { ReactElement } from 'react';
import { Breadcrumb } from '@/src/components/Breadcrumb';
import { useTranslation } from '@/src/i18n';
import type { PathSegment } from '@/src/services/api/generated';

interface PathBreadcrumbProps {
  path: PathSegment[];
  onSelect: (ancestorPath: PathSegment[]) => void;
}

export function PathBreadcrumb({ path, onSelect }: PathBreadcrumbProps): ReactElement {
  const { t } = useTranslation();
  const labels = [t('files.all'), ...path.map(({ name }) => name)];
  return (
    <Breadcrumb
      items={labels.map((label, depth) => ({ label, value: depth }))}
      onSelect={(depth) => onSelect(path.slice(0, depth))}
    />
  );
}
