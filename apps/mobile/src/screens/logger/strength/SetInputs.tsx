import { QuietButton, ToggleChip } from '@chalkmark/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIELD_ACCESSORY_CLASS } from '@/components/fields/InputGroup';
import { StepperRow } from '@/components/fields/StepperRow';
import { WeightField } from '@/components/fields/WeightField';
import { NUMBER_RULES } from '@/domain/limits';

import type { SetForm } from './setFields';

const TYPICAL_RPE = 8;

/** The fields of a set. Its children are hints about the values in them. */
export function SetInputs({ form, children }: PropsWithChildren<{ form: SetForm }>): ReactNode {
  const { t } = useTranslation();
  const { fields, errors, changeFields } = form;
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  // A tag that is set is never hidden, because it would be saved unseen.
  const hasTag = fields.warmUp || fields.rpeText !== '';
  const isExpanded = isExpandedByUser || hasTag;

  function changeTags(changes: Partial<SetForm['fields']>): void {
    changeFields(changes);
    setIsExpandedByUser(true);
  }

  return (
    <>
      <WeightField
        rule={NUMBER_RULES.weight}
        text={fields.weightText}
        error={errors?.weight}
        onChangeText={weightText => changeFields({ weightText })}
        unit={fields.unit}
        onChangeUnit={unit => changeFields({ unit })}
      />
      <StepperRow
        label={t('metrics.reps')}
        suffix={t('common.repsUnit')}
        rule={NUMBER_RULES.reps}
        text={fields.repsText}
        error={errors?.reps}
        onChangeText={repsText => changeFields({ repsText })}
      >
        <ToggleChip
          label={t('common.assisted')}
          isOn={fields.assisted}
          onChange={assisted => changeFields({ assisted })}
          className={FIELD_ACCESSORY_CLASS}
        />
      </StepperRow>
      {isExpanded && (
        <StepperRow
          label={t('logger.rpe')}
          suffix={t('logger.rpe')}
          placeholder="–"
          rule={NUMBER_RULES.rpe}
          startValue={TYPICAL_RPE}
          text={fields.rpeText}
          error={errors?.rpe}
          onChangeText={rpeText => changeTags({ rpeText })}
        >
          <ToggleChip
            label={t('common.warmUp')}
            isOn={fields.warmUp}
            onChange={warmUp => changeTags({ warmUp })}
            className={FIELD_ACCESSORY_CLASS}
          />
        </StepperRow>
      )}
      <View className="-my-1 min-h-10 flex-row flex-wrap content-center items-center justify-end gap-x-2 pl-2">
        <View className="min-w-2/5 flex-1">{children}</View>
        {!hasTag && (
          <QuietButton
            label={t('logger.moreFields')}
            icon={isExpanded ? ChevronUp : ChevronDown}
            isIconTrailing
            aria-expanded={isExpanded}
            onPress={() => setIsExpandedByUser(!isExpanded)}
          />
        )}
      </View>
    </>
  );
}
