import { TextInput, View } from 'react-native';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchInput({
  placeholder,
  value,
  onChange,
  autoFocus,
}: SearchInputProps) {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={useThemeColors().muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        className={`min-h-11 rounded-lg bg-raised py-2 pl-10 font-regular text-[16px] text-ink ${value ? 'pr-11' : 'pr-2'}`}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="magnify" size={20} tone="muted" />
      </View>
      {value ? (
        <View className="absolute right-0">
          <IconButton
            icon="close"
            label="Clear search"
            variant="plain"
            onPress={() => onChange('')}
          />
        </View>
      ) : null}
    </View>
  );
}
