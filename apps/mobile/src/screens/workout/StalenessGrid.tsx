import { Caption, PressTarget, ProgressBar, Section, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStackNavigation } from '@/components/useStackNavigation';
import type { LocalDate } from '@/domain/model';
import type { BodyPartStaleness } from '@/domain/staleness';
import { useFormatters } from '@/formatting/FormattersContext';

const FULL_BAR_DAY_COUNT = 7;

type StalenessGridProps = { today: LocalDate; staleness: readonly BodyPartStaleness[] };

function StalenessCard({
  today,
  bodyPart,
  dayCount,
}: BodyPartStaleness & { today: LocalDate }): ReactNode {
  const { describeDayCount } = useFormatters();
  const navigation = useStackNavigation();
  const dayCountText = describeDayCount(dayCount);

  function openPicker(): void {
    navigation.navigate('ExercisePicker', { date: today, bodyPartId: bodyPart.id });
  }

  return (
    <View className="max-w-full min-w-[33.33%] p-1">
      <PressTarget
        aria-label={`${bodyPart.name}, ${dayCountText}`}
        onPress={openPicker}
        className="grow rounded-row bg-card px-3 pt-2 pb-3"
      >
        <Caption>{bodyPart.name}</Caption>
        <Text variant="heading" tone={dayCount === 0 ? 'done' : 'primary'} className="mb-1">
          {dayCountText}
        </Text>
        <ProgressBar fraction={dayCount === null ? 1 : dayCount / FULL_BAR_DAY_COUNT} />
      </PressTarget>
    </View>
  );
}

export function StalenessGrid({ today, staleness }: StalenessGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t('workout.lastTrained')}>
      <View className="-m-1 flex-row flex-wrap">
        {staleness.map(({ bodyPart, dayCount }) => (
          <StalenessCard key={bodyPart.id} today={today} bodyPart={bodyPart} dayCount={dayCount} />
        ))}
      </View>
    </Section>
  );
}
