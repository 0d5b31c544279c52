import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import Icon from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export default function SearchField({ placeholder, value, onChange }: SearchFieldProps) {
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
          <Icon icon={Search} color="muted" />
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
