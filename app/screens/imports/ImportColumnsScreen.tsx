import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { OptionRow } from '@/src/components/OptionRow';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { EmptyState } from '@/src/components/states/EmptyState';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { importApi } from '@/src/features/imports/importApi';
import { assignColumn, findUnmappedGroup } from '@/src/features/imports/mappingRules';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { toApiError } from '@/src/services/api/apiError';
import type { ImportColumnTarget, ImportLayout } from '@/src/services/api/generated';
import { addMonths, getCurrentMonth } from '@/src/utils/months';
import { ColumnRow } from './components/ColumnRow';
import { InvalidEncodingState } from './components/EncodingChoice';
import { ImportStepScreen } from './components/ImportStepScreen';
import { SourceRows, type SourceOptions } from './components/SourceRows';

const MONTH_OFFSETS = [1, 0, -1, -2, -3, -4, -5, -6];

export function ImportColumnsScreen({
  navigation,
  route,
}: RootStackScreenProps<'ImportColumns'>): ReactElement {
  const { kind, fileId, month: initialMonth = getCurrentMonth() } = route.params.settings;
  const { t, formatMonth, describeError } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [sourceOptions, setSourceOptions] = useState<SourceOptions>({});
  const [editedMapping, setEditedMapping] = useState<ImportColumnTarget[]>();
  const [month, setMonth] = useState(initialMonth);
  const {
    currentData: layout,
    error,
    isError,
    refetch,
  } = importApi.useGetImportLayoutQuery({ orgId, kind, fileId, ...sourceOptions });
  const problem = isError ? toApiError(error) : undefined;
  const mapping = editedMapping ?? layout?.columns.map(({ target }) => target) ?? [];
  const unmappedGroup = findUnmappedGroup(mapping, layout?.requiredFields ?? []);

  function changeSource(options: SourceOptions): void {
    setSourceOptions(options);
    setEditedMapping(undefined);
  }

  function renderLayout(loadedLayout: ImportLayout): ReactElement {
    const months = MONTH_OFFSETS.map((offset) => addMonths(initialMonth, offset));
    return (
      <ScrollContent>
        <ConnectionNotice />
        <RowGroup>
          <SourceRows
            fileName={route.params.fileName}
            layout={loadedLayout}
            options={sourceOptions}
            onChange={changeSource}
          />
          {kind === 'salarySlips' && !mapping.includes('month') && (
            <OptionRow
              title={t('imports.fields.month')}
              options={months.map((value) => ({ value, label: formatMonth(value) }))}
              value={month}
              onChange={setMonth}
            />
          )}
        </RowGroup>
        <SectionTitle title={t('imports.columns.title')} />
        <RowGroup>
          {loadedLayout.columns.map((column, index) => (
            <ColumnRow
              key={column.letter}
              column={column}
              fields={loadedLayout.fields}
              target={mapping[index]}
              onChange={(target) => setEditedMapping(assignColumn(mapping, index, target))}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    );
  }

  function renderContent(): ReactElement {
    if (problem?.code === 'import_encoding_invalid') {
      return (
        <InvalidEncodingState
          value={sourceOptions.encoding}
          onChange={(encoding) => changeSource({ encoding })}
        />
      );
    }
    if (problem?.code.startsWith('import_')) {
      return (
        <EmptyState
          icon="document"
          tone="danger"
          title={t('imports.columns.refused')}
          hint={describeError(problem)}
          action={{
            label: t('imports.file.chooseAnother'),
            icon: 'document-outline',
            onPress: navigation.goBack,
          }}
        />
      );
    }
    return <QueryView query={{ data: layout, error: problem, refetch }}>{renderLayout}</QueryView>;
  }

  const fieldNames = unmappedGroup?.map((field) => t(`imports.fields.${field}`));
  const footer = layout && (
    <>
      {fieldNames && (
        <Notice
          tone="warning"
          text={t('imports.columns.required', { fields: fieldNames.join(' / ') })}
        />
      )}
      <Button
        label={t('imports.columns.continue')}
        isDisabled={unmappedGroup !== undefined}
        onPress={() =>
          navigation.navigate('ImportPreview', {
            settings: { kind, fileId, ...sourceOptions, mapping, month },
          })
        }
      />
    </>
  );

  return (
    <ImportStepScreen kind={kind} step="columns" footer={footer}>
      {renderContent()}
    </ImportStepScreen>
  );
}
