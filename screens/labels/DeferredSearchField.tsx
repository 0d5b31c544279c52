import { startTransition, useState } from 'react';
import SearchField from '../../components/SearchField';

interface DeferredSearchFieldProps {
  placeholder: string;
  isBusy: boolean;
  onChange: (text: string) => void;
}

/** Shows each key at once, and calls onChange in a transition that the next key interrupts. */
export default function DeferredSearchField({ onChange, ...props }: DeferredSearchFieldProps) {
  const [text, setText] = useState('');

  function handleChange(newText: string): void {
    setText(newText);
    startTransition(() => onChange(newText));
  }

  return <SearchField {...props} value={text} onChange={handleChange} />;
}
