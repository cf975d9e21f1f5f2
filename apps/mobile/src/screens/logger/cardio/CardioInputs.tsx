import { NumberInput, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIELD_ACCESSORY_CLASS, FieldRow } from '@/components/fields/FieldRow';
import { UnitChip } from '@/components/fields/UnitChip';
import { useFormatters } from '@/formatting/FormattersContext';

import type { CardioForm } from './cardioFields';

function FieldLabel({ text }: { text: string }): ReactNode {
  return (
    <Text aria-hidden variant="smallControl" tone="quiet" className="pl-5">
      {text}
    </Text>
  );
}

export function CardioInputs({ form }: { form: CardioForm }): ReactNode {
  const { t } = useTranslation();
  const { describeNumberError } = useFormatters();
  const { fields, errors, changeFields } = form;
  const durationPartError = errors?.minutes ?? errors?.seconds;
  const durationRangeMessage = errors?.isDurationOutOfRange ? t('validation.duration') : undefined;

  return (
    <>
      <FieldRow
        errorMessage={
          durationPartError ? describeNumberError(durationPartError) : durationRangeMessage
        }
      >
        <NumberInput
          label={t('logger.minutes')}
          leading={<FieldLabel text={t('metrics.duration')} />}
          suffix={t('common.minuteUnit')}
          text={fields.minutesText}
          isInvalid={errors?.minutes !== undefined}
          onChangeText={minutesText => changeFields({ minutesText })}
        />
        <View className={FIELD_ACCESSORY_CLASS}>
          <NumberInput
            label={t('logger.seconds')}
            suffix={t('common.secondUnit')}
            text={fields.secondsText}
            isInvalid={errors?.seconds !== undefined}
            onChangeText={secondsText => changeFields({ secondsText })}
          />
        </View>
      </FieldRow>
      <FieldRow errorMessage={errors?.distance && describeNumberError(errors.distance)}>
        <NumberInput
          label={t('metrics.distance')}
          leading={<FieldLabel text={t('metrics.distance')} />}
          suffix={fields.distanceUnit}
          placeholder="–"
          isDecimal
          text={fields.distanceText}
          isInvalid={errors?.distance !== undefined}
          onChangeText={distanceText => changeFields({ distanceText })}
        />
        <UnitChip
          unit={fields.distanceUnit}
          onPress={() => changeFields({ distanceUnit: fields.distanceUnit === 'km' ? 'mi' : 'km' })}
        />
      </FieldRow>
      <FieldRow errorMessage={errors?.calories && describeNumberError(errors.calories)}>
        <NumberInput
          label={t('metrics.calories')}
          leading={<FieldLabel text={t('metrics.calories')} />}
          suffix={t('common.calorieUnit')}
          placeholder="–"
          text={fields.caloriesText}
          isInvalid={errors?.calories !== undefined}
          onChangeText={caloriesText => changeFields({ caloriesText })}
        />
      </FieldRow>
    </>
  );
}
