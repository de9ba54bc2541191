import type { ApprovalField } from '@/src/services/api/generated';

/** A field in the template editor, where a choice's options are typed one per line. */
export interface FieldDraft extends Omit<ApprovalField, 'options'> {
  optionsText: string;
}

export function parseOptions(optionsText: string): string[] {
  const lines = optionsText.split('\n').map((line) => line.trim().normalize('NFC'));
  return [...new Set(lines.filter((line) => line !== ''))];
}

export function toFieldDraft({ options, ...field }: ApprovalField): FieldDraft {
  return { ...field, optionsText: options.join('\n') };
}

export function toApprovalField({ optionsText, ...draft }: FieldDraft): ApprovalField {
  return {
    ...draft,
    label: draft.label.trim(),
    options: draft.type === 'choice' ? parseOptions(optionsText) : [],
  };
}
