import { useState, type ReactElement } from 'react';
import { ConversationPickerSheet } from '@/app/components/chat/ConversationPickerSheet';
import type { FieldProps } from '@/src/components/form/FieldFrame';
import { PickerBox } from '@/src/components/form/PickerBox';
import { useFormField } from '@/src/components/form/useFormField';

/** A form field whose value is a conversation id. It starts empty. */
export function ConversationField({ name, label }: FieldProps): ReactElement {
  const { error, setValue } = useFormField<string>(name);
  const [title, setTitle] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerBox
        label={label}
        icon="chatbubbles-outline"
        text={title}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <ConversationPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        onPick={(conversation) => {
          setValue(conversation.id);
          setTitle(conversation.title);
        }}
      />
    </>
  );
}
