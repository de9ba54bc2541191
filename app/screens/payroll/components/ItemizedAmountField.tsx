import type { ReactElement } from 'react';
import { AmountField } from '@/app/components/AmountField';
import { Button } from '@/src/components/Button';
import { Card, SectionTitle } from '@/src/components/Card';
import type { FieldProps } from '@/src/components/form/FieldFrame';
import { TextField } from '@/src/components/form/TextField';
import { useFormField } from '@/src/components/form/useFormField';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/Layout';
import { useTranslation } from '@/src/i18n';
import type { ItemizedAmount } from '../useItemizedAmounts';

const MAX_ITEM_COUNT = 20;

/** A form field whose value is an `ItemizedAmount`: one amount, or a list of labelled amounts. */
export function ItemizedAmountField({ name, label }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<ItemizedAmount>(name);
  const { total, items } = value;
  const isItemized = items.length > 0;

  function addItem(): void {
    setValue({ total, items: [...items, { label: '', amount: isItemized ? '' : total }] });
  }

  function removeItem(removedItem: ItemizedAmount['items'][number]): void {
    // The amount of the last remaining item becomes the total.
    setValue({ total: removedItem.amount, items: items.filter((item) => item !== removedItem) });
  }

  return (
    <Column gap="sm">
      {isItemized ? (
        <SectionTitle title={label} />
      ) : (
        <AmountField name={`${name}.total`} label={label} />
      )}
      {items.map((item, index) => (
        <Card key={index}>
          <TextField
            name={`${name}.items.${index}.label`}
            label={t('payroll.form.item')}
            trailing={
              <IconButton
                icon="trash-outline"
                size={18}
                label={t('common.removeItem', { name: item.label || t('payroll.form.item') })}
                onPress={() => removeItem(item)}
              />
            }
          />
          <AmountField name={`${name}.items.${index}.amount`} label={t('amount.label')} />
        </Card>
      ))}
      {items.length < MAX_ITEM_COUNT && (
        <Button
          isCompact
          variant="tinted"
          icon={isItemized ? 'add' : 'list'}
          label={t(isItemized ? 'payroll.form.addItem' : 'payroll.form.itemize')}
          onPress={addItem}
        />
      )}
    </Column>
  );
}
