import type { ReactElement } from 'react';
import { RowGroup } from '@/src/components/Card';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { useFormField } from '@/src/components/form/useFormField';
import { ListRow } from '@/src/components/ListRow';
import { SelectionMark } from '@/src/components/SelectionMark';
import { useTranslation } from '@/src/i18n';
import type { OrgType } from '@/src/services/api/generated';
import { OrgLogo } from './OrgLogo';

const ORG_TYPES: OrgType[] = ['company', 'association', 'school', 'family'];

export function OrgTypeField(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<OrgType>('type');

  return (
    <FieldFrame label={t('orgs.create.type')}>
      <RowGroup>
        {ORG_TYPES.map((type) => (
          <ListRow
            key={type}
            role="radio"
            aria-checked={type === value}
            leading={<OrgLogo type={type} />}
            title={t(`orgs.types.${type}`)}
            subtitle={t(`orgs.typeHints.${type}`)}
            subtitleLineCount={2}
            trailing={<SelectionMark isSelected={type === value} />}
            onPress={() => setValue(type)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
