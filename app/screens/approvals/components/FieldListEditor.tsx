import { useField } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/src/components/Card';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { SwitchField } from '@/src/components/form/SwitchField';
import { TextField } from '@/src/components/form/TextField';
import { useFormField } from '@/src/components/form/useFormField';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/Layout';
import { ListRow } from '@/src/components/ListRow';
import { OrderMenuButton } from '@/src/components/OrderMenuButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { SPACING, type TileColor } from '@/src/constants/theme';
import type { FieldDraft } from '@/src/features/approvals/fieldDrafts';
import { useTranslation } from '@/src/i18n';
import type { ApprovalFieldType } from '@/src/services/api/generated';
import { generateId } from '@/src/utils/ids';

const MAX_FIELD_COUNT = 30;
const FIELD_TYPES: ApprovalFieldType[] = [
  'text',
  'number',
  'date',
  'time',
  'money',
  'choice',
  'attachment',
];
const TYPE_TILES: Record<ApprovalFieldType, { icon: IconName; color: TileColor }> = {
  text: { icon: 'text', color: 'steel' },
  number: { icon: 'calculator', color: 'navy' },
  date: { icon: 'calendar', color: 'indigo' },
  time: { icon: 'time', color: 'magenta' },
  money: { icon: 'cash', color: 'green' },
  choice: { icon: 'list', color: 'amber' },
  attachment: { icon: 'attach', color: 'teal' },
};

interface FieldEditorProps {
  name: string;
  title: string;
  menuButton: ReactNode;
}

function FieldEditor({ name, title, menuButton }: FieldEditorProps): ReactElement {
  const { t } = useTranslation();
  const [{ value: draft }, { error }] = useField<FieldDraft>(name);
  const [isExpanded, setIsExpanded] = useState(draft.label === '');
  const requirement = t(draft.isRequired ? 'approvals.fields.required' : 'affairs.optional');

  return (
    <>
      <ListRow
        leading={<IconTile {...TYPE_TILES[draft.type]} size={36} />}
        title={title}
        subtitle={`${t(`approvals.fields.types.${draft.type}`)} · ${requirement}`}
        action={menuButton}
        // An invalid field stays expanded, so that its error is visible.
        onPress={() => setIsExpanded(!isExpanded || error !== undefined)}
      />
      {isExpanded && (
        <>
          <Column gap="md" style={styles.inputs}>
            <TextField name={`${name}.label`} label={t('approvals.fields.label')} />
            {draft.type === 'choice' && (
              <TextField
                multiline
                name={`${name}.optionsText`}
                label={t('approvals.fields.options')}
                hint={t('approvals.fields.optionsHint')}
              />
            )}
          </Column>
          <SwitchField name={`${name}.isRequired`} label={t('approvals.fields.required')} />
        </>
      )}
    </>
  );
}

/** A form field whose value is an ordered `FieldDraft[]`. */
export function FieldListEditor({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const { value: drafts, setValue } = useFormField<FieldDraft[]>(name);

  function showTypeMenu(): void {
    showActions({
      title: t('approvals.fields.add'),
      actions: FIELD_TYPES.map((type) => ({
        ...TYPE_TILES[type],
        label: t(`approvals.fields.types.${type}`),
        onPress: () =>
          setValue([
            ...drafts,
            { key: `field-${generateId()}`, label: '', type, isRequired: true, optionsText: '' },
          ]),
      })),
    });
  }

  return (
    <FieldFrame label={t('approvals.fields.title')}>
      <RowGroup>
        {drafts.map((draft, index) => {
          const title = draft.label.trim() || t('approvals.fields.untitled');
          return (
            <FieldEditor
              key={draft.key}
              name={`${name}.${index}`}
              title={title}
              menuButton={
                <OrderMenuButton
                  itemName={title}
                  items={drafts}
                  index={index}
                  onChange={setValue}
                />
              }
            />
          );
        })}
        {drafts.length < MAX_FIELD_COUNT && (
          <ListRow
            leading={<IconTile icon="add" size={36} />}
            title={t('approvals.fields.add')}
            onPress={showTypeMenu}
          />
        )}
      </RowGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ inputs: { paddingHorizontal: SPACING.lg } });
