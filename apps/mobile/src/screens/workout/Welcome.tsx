import { Button, PageContent, Panel, TallyMark, Text } from '@chalkmark/ui';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAddStarterExercises } from '@/components/useAddStarterExercises';
import { useStackNavigation } from '@/components/useStackNavigation';

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const addStarterExercises = useAddStarterExercises();
  return (
    <PageContent className="justify-center gap-3">
      <Panel className="gap-5 px-5 pt-7 pb-5">
        <TallyMark size={64} />
        <View className="gap-2">
          <Text variant="pageTitle">{t('workout.welcomeTitle')}</Text>
          <Text tone="quiet">{t('workout.welcomeMessage')}</Text>
        </View>
        <View className="gap-3">
          <Button
            label={t('workout.addFirstBodyPart')}
            icon={Plus}
            isLarge
            onPress={() => navigation.navigate('Drawer', { screen: 'BodyParts' })}
          />
          <Button
            label={t('bodyParts.startWithCommon')}
            variant="onPanel"
            onPress={addStarterExercises}
          />
        </View>
      </Panel>
      <Button
        label={t('workout.importFromApp')}
        icon={Download}
        variant="transparent"
        tone="emphasis"
        onPress={() => navigation.navigate('Import')}
        className="mb-16"
      />
    </PageContent>
  );
}
