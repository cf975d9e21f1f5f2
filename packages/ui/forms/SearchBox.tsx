import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '../content/Icon';
import { getMaxFontScale } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useColor } from '../theme/colors';

type SearchBoxProps = {
  label: string;
  clearLabel: string;
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
};

export function SearchBox({
  label,
  clearLabel,
  placeholder,
  query,
  onChangeQuery,
}: SearchBoxProps): ReactNode {
  return (
    <View className="min-h-13 flex-row items-center gap-2 rounded-full bg-card pl-4">
      <Icon source={Search} tone="quiet" size="small" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={query}
        onChangeText={onChangeQuery}
        placeholder={placeholder}
        placeholderTextColor={useColor('quiet')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={getMaxFontScale('body')}
        className="min-w-0 flex-1 self-stretch text-(length:--text-base) font-medium text-primary web:outline-none"
      />
      {query !== '' && (
        <IconButton
          label={clearLabel}
          icon={X}
          variant="transparent"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
