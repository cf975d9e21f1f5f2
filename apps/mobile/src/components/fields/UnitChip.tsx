import { Icon, PressTarget, Text } from '@chalkmark/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_ACCESSORY_CLASS } from './InputGroup';

/** Shows a unit, and switches to the other one when pressed. */
export function UnitChip({ unit, onPress }: { unit: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PressTarget
      aria-label={t('common.unitLabel', { unit })}
      onPress={onPress}
      className={`min-h-14 flex-row items-center justify-center gap-1.5 rounded-full bg-recess px-3 ${FIELD_ACCESSORY_CLASS}`}
    >
      <Text variant="heading">{unit}</Text>
      <Icon source={ArrowLeftRight} size="tiny" />
    </PressTarget>
  );
}
