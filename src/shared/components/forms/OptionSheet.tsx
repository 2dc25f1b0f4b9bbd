import { nameKey } from '@/domain/wording';
import { useSearch } from '../../hooks/useSearch';
import { EmptyLine } from '../feedback/EmptyLine';
import { List } from '../layout/List';
import { Sheet } from '../layout/Sheet';
import { useSheet } from '../layout/useSheet';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { TextField } from './TextField';

const SEARCH_FROM = 13;

interface Props<Option> {
  title: string;
  options: readonly Option[];
  keyOf: (option: Option) => string;
  nameOf: (option: Option) => string;
  /** Worked out only for the rows in view. */
  detailOf?: (option: Option) => string;
  /** Searched in place of the name, however few the options. */
  searchKeyOf?: (option: Option) => string;
  isChosen: (option: Option) => boolean;
  onPick: (option: Option) => void;
  /** Stays open for more picks. */
  several?: boolean;
  onClosed: () => void;
}

export function OptionSheet<Option>(props: Props<Option>) {
  const { title, options, keyOf, nameOf, detailOf, searchKeyOf, isChosen, onPick, several } = props;
  const sheet = useSheet(props.onClosed);
  const { found, searchField } = useSearch(options, searchKeyOf ?? ((option) => nameKey(nameOf(option))));
  const searchable = searchKeyOf !== undefined || options.length >= SEARCH_FROM;

  return (
    <Sheet
      holdsList
      control={sheet}
      title={title}
      icon="list-outline"
      footer={several && <Button label="Done" onPress={sheet.close} />}
    >
      <List
        items={found}
        keyOf={keyOf}
        initialNumToRender={SEARCH_FROM}
        header={searchable ? <TextField placeholder="Search" {...searchField} /> : undefined}
        empty={<EmptyLine text="Nothing matches." />}
        renderRow={(option) => (
          <ChoiceRow
            title={nameOf(option)}
            detail={detailOf?.(option)}
            chosen={isChosen(option)}
            onPress={() => {
              onPick(option);
              if (!several) sheet.close();
            }}
          />
        )}
      />
    </Sheet>
  );
}
