import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  /** Shows that more results can still arrive. */
  isBusy?: boolean;
  onChange: (value: string) => void;
}

export default function SearchField({ placeholder, value, isBusy, onChange }: SearchFieldProps) {
  return (
    <InputBox
      aria-label="Rechercher"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={
        <View className="pl-3.5">
          {isBusy ? (
            <ActivityIndicator aria-label="Recherche en cours" color={colors.primary} />
          ) : (
            <Icon icon={Search} color="muted" />
          )}
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton isFlat icon={X} label="Effacer la recherche" onPress={() => onChange('')} />
        )
      }
    />
  );
}
