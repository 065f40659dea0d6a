import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Field } from './Field';
import { IconButton } from './IconButton';

interface SearchPillProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchPill(props: SearchPillProps): ReactNode {
  return (
    <Field
      {...props}
      label="Search"
      hideLabel
      round
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            kind="bare"
            tone="second"
            icon={X}
            label="Clear"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
