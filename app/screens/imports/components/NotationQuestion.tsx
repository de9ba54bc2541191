import type { ReactElement } from 'react';
import { RowGroup } from '@/src/components/Card';
import { Introduction } from '@/src/components/Introduction';
import { ListRow } from '@/src/components/ListRow';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { useImportText } from '@/src/features/imports/useImportText';
import { useTranslation } from '@/src/i18n';
import type { ImportAnswers, ImportQuestion } from '@/src/services/api/generated';

interface NotationQuestionProps {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
}

/** Asks how to read a date or an amount that has several readings. */
export function NotationQuestion({ question, onAnswer }: NotationQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue, describeCell } = useImportText();
  const { field, cell, options } = question;

  return (
    <ScrollContent>
      <Introduction
        icon="help"
        title={t('imports.question.title', { text: cell.text })}
        hint={t('imports.question.hint', { cell: describeCell(cell) })}
      />
      <RowGroup>
        {options.map(({ answer, value }) =>
          Object.values(answer).map((notation) => (
            <ListRow
              key={notation}
              title={formatValue(field, value)}
              subtitle={t(`imports.question.notations.${notation}`)}
              hasChevron
              onPress={() => onAnswer(answer)}
            />
          )),
        )}
      </RowGroup>
    </ScrollContent>
  );
}
