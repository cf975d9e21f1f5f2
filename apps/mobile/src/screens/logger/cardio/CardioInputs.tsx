import { NumberInput, Text } from '@chalkmark/ui';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InputGroup } from '@/components/fields/InputGroup';
import { UnitChip } from '@/components/fields/UnitChip';
import { useFormatters } from '@/formatting/FormattersContext';

import type { CardioForm } from './cardioFields';

type CardioInputProps = Pick<
  ComponentProps<typeof NumberInput>,
  'label' | 'suffix' | 'placeholder'
> & {
  form: CardioForm;
  name: 'minutes' | 'seconds' | 'distance' | 'calories';
  /** Shown inside the field, before the number. */
  caption?: string;
};

function CardioInput({ form, name, caption, ...props }: CardioInputProps): ReactNode {
  const { t } = useTranslation();
  const fieldName = `${name}Text` as const;
  return (
    <NumberInput
      text={form.fields[fieldName]}
      onChangeText={text => form.changeFields({ [fieldName]: text })}
      isInvalid={form.errors?.[name] !== undefined}
      isDecimal={name === 'distance'}
      doneLabel={t('common.done')}
      leading={
        caption ? (
          <Text aria-hidden variant="smallControl" tone="quiet" className="pl-4">
            {caption}
          </Text>
        ) : null
      }
      {...props}
    />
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
      <InputGroup
        errorMessage={
          durationPartError ? describeNumberError(durationPartError) : durationRangeMessage
        }
      >
        <CardioInput
          form={form}
          name="minutes"
          label={t('logger.minutes')}
          caption={t('metrics.duration')}
          suffix={t('common.minuteUnit')}
        />
        <View className="w-[32%] min-w-[5rem]">
          <CardioInput
            form={form}
            name="seconds"
            label={t('logger.seconds')}
            suffix={t('common.secondUnit')}
          />
        </View>
      </InputGroup>
      <InputGroup errorMessage={errors?.distance && describeNumberError(errors.distance)}>
        <CardioInput
          form={form}
          name="distance"
          label={t('metrics.distance')}
          caption={t('metrics.distance')}
          placeholder="–"
        />
        <UnitChip
          unit={fields.distanceUnit}
          onPress={() => changeFields({ distanceUnit: fields.distanceUnit === 'km' ? 'mi' : 'km' })}
        />
      </InputGroup>
      <InputGroup errorMessage={errors?.calories && describeNumberError(errors.calories)}>
        <CardioInput
          form={form}
          name="calories"
          label={t('metrics.calories')}
          caption={t('metrics.calories')}
          suffix={t('common.calorieUnit')}
          placeholder="–"
        />
      </InputGroup>
    </>
  );
}
