import { Caption, FittedScrollView, PressTarget, ProgressBar, Section, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStackNavigation } from '@/components/useStackNavigation';
import { listDayEntries } from '@/domain/drafts';
import type { LocalDate } from '@/domain/model';
import type { BodyPartStaleness } from '@/domain/staleness';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiaryState } from '@/stores/diaryHooks';

const FULL_BAR_DAY_COUNT = 7;
const TWO_ROW_CARD_COUNT = 6;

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
  );
}

export function StalenessGrid({ today, staleness }: StalenessGridProps): ReactNode {
  const { t } = useTranslation();
  const hasEntries = useDiaryState(
    ({ diary, drafts }) => listDayEntries(diary, drafts, today).length > 0,
  );
  // During a workout, a third row of cards would push its exercises off the screen.
  const isSingleRow = hasEntries && staleness.length > TWO_ROW_CARD_COUNT;
  const cards = staleness.map(({ bodyPart, dayCount }) => (
    <View
      key={bodyPart.id}
      className={`p-1 ${isSingleRow ? 'min-w-27' : 'max-w-full min-w-[33.33%]'}`}
    >
      <StalenessCard today={today} bodyPart={bodyPart} dayCount={dayCount} />
    </View>
  ));

  return (
    <Section label={t('workout.lastTrained')}>
      {isSingleRow ? (
        <View className="-mx-5 -my-1">
          <FittedScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="px-4"
          >
            {cards}
          </FittedScrollView>
        </View>
      ) : (
        <View className="-m-1 flex-row flex-wrap">{cards}</View>
      )}
    </Section>
  );
}
