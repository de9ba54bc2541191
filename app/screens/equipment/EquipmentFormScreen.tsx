import type { ReactElement } from 'react';
import { object } from 'yup';
import { PhotoField } from '@/app/components/media/PhotoField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import {
  createEquipmentItem,
  deleteEquipmentItem,
  editEquipmentItem,
} from '@/src/features/equipment/equipmentWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';

export function EquipmentFormScreen({
  route,
}: RootStackScreenProps<'EquipmentForm'>): ReactElement {
  const { item } = route.params;
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const form = useForm({
    initialValues: {
      name: item?.name ?? '',
      tagNumber: item?.tagNumber ?? '',
      category: item?.category ?? '',
      photoUrl: item?.photoUrl ?? null,
    },
    validationSchema: object({
      name: createTextSchema(t).required(t('equipment.nameRequired')),
      tagNumber: createTextSchema(t),
      category: createTextSchema(t),
    }),
    onSubmit({ name, tagNumber, category, photoUrl }) {
      const details = {
        name: name.trim(),
        tagNumber: tagNumber.trim() || null,
        category: category.trim() || null,
        photoUrl,
      };
      return saveAndClose(
        item ? editEquipmentItem(item, details) : createEquipmentItem(orgId, details),
      );
    },
  });
  const deleteButton =
    item &&
    createDeleteButton({
      form,
      name: item.name,
      message: t('equipment.deleteMessage'),
      write: deleteEquipmentItem(item),
      screenCount: 2,
    });

  return (
    <FormScreen
      title={t(item ? 'equipment.edit' : 'equipment.add')}
      form={form}
      submitLabel={t('common.save')}
      actions={[deleteButton]}
    >
      <TextField name="name" label={t('equipment.name')} />
      <TextField
        name="tagNumber"
        label={t('equipment.tagNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="category"
        label={t('equipment.category')}
        placeholder={t('equipment.categoryExamples')}
      />
      <PhotoField name="photoUrl" label={t('media.photo')} />
    </FormScreen>
  );
}
