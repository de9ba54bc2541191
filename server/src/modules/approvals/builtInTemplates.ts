import type { MemberContext, ServerContext } from '../../context.js';
import type { Language, LocalizedText } from '../../language.js';
import type { ApprovalRequest } from './requestSchemas.js';
import type { ApprovalField, TemplateKind } from './templateSchemas.js';

interface BuiltInField extends Pick<ApprovalField, 'key' | 'type'> {
  label: LocalizedText;
  isRequired?: boolean;
  /** Maps each value of a choice to its label. */
  options?: Record<string, LocalizedText>;
}

/** A template whose fields another module defines, and whose approved requests it acts on. */
export interface BuiltInTemplate {
  kind: TemplateKind;
  name: LocalizedText;
  fields: BuiltInField[];
  /** Omits the template from a family org. */
  isHrFeature: boolean;
  /** Runs at submission, as the requester, after each value has been checked against its field. */
  validateValues(context: MemberContext, values: ApprovalRequest['values']): Promise<void> | void;
  /** Runs in the transaction of the last approval, as that approver. */
  applyRequest(context: MemberContext, request: ApprovalRequest): Promise<void>;
  /** Runs in the transaction of a revocation, as that admin. Without it an approval is final. */
  revertRequest?: (context: MemberContext, request: ApprovalRequest) => Promise<void>;
}

export function listBuiltInTemplates({ modules }: ServerContext): BuiltInTemplate[] {
  return modules.flatMap((module) => module.approvalTemplates ?? []);
}

export function listRevocableKinds(context: ServerContext): TemplateKind[] {
  return listBuiltInTemplates(context)
    .filter((template) => template.revertRequest)
    .map((template) => template.kind);
}

export function findBuiltInTemplate(
  context: ServerContext,
  kind: TemplateKind | null,
): BuiltInTemplate | undefined {
  return listBuiltInTemplates(context).find((template) => template.kind === kind);
}

export function localizeField(
  { key, type, label, isRequired = true, options = {} }: BuiltInField,
  language: Language,
): ApprovalField {
  const optionLabels = Object.fromEntries(
    Object.entries(options).map(([value, optionLabel]) => [value, optionLabel[language]]),
  );
  return {
    key,
    type,
    isRequired,
    label: label[language],
    options: Object.keys(options),
    optionLabels,
  };
}
