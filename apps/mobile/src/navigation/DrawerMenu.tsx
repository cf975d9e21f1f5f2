import { Caption, Icon, Panel, PressTarget, TallyMark, Text, type IconSource } from '@chalkmark/ui';
import {
  getDrawerStatusFromState,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { StatusBar } from 'expo-status-bar';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getWeekStartDate } from '@/domain/dates';
import { useFormatters } from '@/formatting/FormattersContext';
import type { DrawerRoutes } from '@/routes';
import { useToday } from '@/stores/clockHooks';
import { useDiaryState } from '@/stores/diaryHooks';

const MENU_ITEMS: readonly { routeName: keyof DrawerRoutes; icon: IconSource }[] = [
  { routeName: 'Today', icon: Dumbbell },
  { routeName: 'BodyParts', icon: Layers },
  { routeName: 'History', icon: CalendarDays },
  { routeName: 'Graphs', icon: ChartLine },
  { routeName: 'Calculator', icon: Calculator },
  { routeName: 'Settings', icon: Settings },
];

type DrawerMenuProps = Pick<DrawerContentComponentProps, 'state' | 'navigation'>;

function DrawerHeading(): ReactNode {
  const { t } = useTranslation();
  const weekStartDate = getWeekStartDate(useToday(), useFormatters().firstWeekday);
  const workoutDates = useDiaryState(state => state.diary.workoutDates);
  const count = workoutDates.filter(date => date >= weekStartDate).length;
  return (
    <View className="flex-row items-center gap-3 px-2 pt-5 pb-6">
      <TallyMark size={44} />
      <View className="flex-1">
        <Text variant="title">{t('common.appName')}</Text>
        <Caption>{t('navigation.weekWorkoutCount', { count })}</Caption>
      </View>
    </View>
  );
}

export function DrawerMenu({ state, navigation }: DrawerMenuProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left } = useSafeAreaInsets();
  const isOpen = getDrawerStatusFromState(state) === 'open';
  const selectedRouteName = state.routes[state.index]?.name;

  function openRoute(routeName: keyof DrawerRoutes): void {
    if (routeName === selectedRouteName) navigation.closeDrawer();
    else navigation.navigate(routeName);
  }

  return (
    <Panel
      aria-hidden={!isOpen}
      className={`flex-1 rounded-l-none ${isOpen ? '' : 'web:invisible web:transition-[visibility] web:duration-300'}`}
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      {isOpen && <StatusBar style="light" />}
      <ScrollView role="navigation" alwaysBounceVertical={false} contentContainerClassName="px-4">
        <DrawerHeading />
        {MENU_ITEMS.map(({ routeName, icon }) => {
          const isSelected = routeName === selectedRouteName;
          const tone = isSelected ? 'on-action' : 'primary';
          return (
            <PressTarget
              key={routeName}
              accessibilityState={{ selected: isSelected }}
              onPress={() => openRoute(routeName)}
              className={`min-h-14 flex-row items-center gap-3 rounded-full px-4 ${isSelected ? 'bg-action' : ''}`}
            >
              <Icon source={icon} tone={tone} />
              <Text variant="heading" tone={tone} className="flex-1">
                {t(`navigation.${routeName}`)}
              </Text>
            </PressTarget>
          );
        })}
      </ScrollView>
    </Panel>
  );
}
