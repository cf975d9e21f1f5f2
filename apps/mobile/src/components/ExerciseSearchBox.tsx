import { SearchBox } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type ExerciseSearchBoxProps = {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
};

/** A search box pinned below the title bar. */
export function ExerciseSearchBox(props: ExerciseSearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="px-5 pb-2">
      <SearchBox label={t('common.search')} clearLabel={t('common.clear')} {...props} />
    </View>
  );
}
