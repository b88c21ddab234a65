import { useEffect, useState } from 'react';
import { SEARCH_LENGTH } from '../../../types/search';
import { Field } from './Field';
import { Input } from './Input';

const PAUSE_MS = 300;

interface Props {
  /** Says what can be searched, such as "Search by name or email". */
  label: string;
  /** Called once typing pauses. It must keep its identity, as a state setter does. */
  onSearch: (search: string) => void;
}

export function SearchField({ label, onSearch }: Props) {
  const [typed, setTyped] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <Field label={label}>
      <Input
        label={label}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => onSearch(typed.trim())}
        maxLength={SEARCH_LENGTH}
        inputMode="search"
        enterKeyHint="search"
        clearButtonMode="while-editing"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Field>
  );
}
