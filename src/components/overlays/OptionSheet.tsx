import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/src/i18n';
import { containsSearchText } from '@/src/utils/text';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import type { Option } from '../SegmentedControl';
import { SelectionMark } from '../SelectionMark';
import { NoResults } from '../states/NoResults';
import { QueryList } from '../states/QueryList';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

const MAX_UNSEARCHABLE_COUNT = 9;

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value>({
  options,
  value,
  renderOption,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const data = options
    .filter((option) => containsSearchText(option.label, searchText))
    .sort((first, second) => Number(second.value === value) - Number(first.value === value))
    .map((option) => ({ ...option, id: String(option.value) }));

  return (
    <QueryList
      query={{ data, refetch: () => Promise.resolve() }}
      header={
        <SearchField value={searchText} onChange={setSearchText} placeholder={t('common.search')} />
      }
      renderItem={({ item }) => renderOption(item)}
      emptyState={<NoResults searchText={searchText} />}
    />
  );
}

interface OptionSheetProps<Value> extends OverlayProps {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one option. A long list gets a search field, and starts with the current option. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_UNSEARCHABLE_COUNT;

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        title={option.label}
        trailing={option.value === value && <SelectionMark isSelected />}
        onPress={() => {
          onChange(option.value);
          sheetProps.onClose();
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} isTall={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} value={value} renderOption={renderOption} />
      ) : (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      )}
    </Sheet>
  );
}
