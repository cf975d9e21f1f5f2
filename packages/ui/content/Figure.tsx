import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';
import { Text, type Tone } from './Text';

const EN_SPACE = '\u2002';

type FigureProps = {
  value: string;
  unit?: string;
  isLarge?: boolean;
  isTabular?: boolean;
  tone?: Tone;
};
export type LabelledFigure = { label: string; value: string; unit?: string };

/** A number with a small, quiet unit. */
export function Figure({ value, unit, isLarge = false, isTabular, tone }: FigureProps): ReactNode {
  return (
    <Text variant={isLarge ? 'largeFigure' : 'figure'} tone={tone} isTabular={isTabular}>
      {value}
      {unit !== undefined && (
        <Text
          variant={isLarge ? 'control' : 'smallControl'}
          tone="quiet"
          className="tracking-normal"
        >
          {(isLarge ? EN_SPACE : ' ') + unit}
        </Text>
      )}
    </Text>
  );
}

type FigureRowProps = { figures: readonly LabelledFigure[]; isCompact?: boolean };

export function FigureRow({ figures, isCompact = false }: FigureRowProps): ReactNode {
  // Several lines keep three aligned columns. A single line shares the width.
  const widthClass = figures.length > 3 ? 'min-w-[30%]' : 'min-w-1/4 grow';
  return (
    <View className="flex-row flex-wrap gap-3">
      {figures.map(({ label, value, unit }) => {
        const text = unit === undefined ? value : `${value} ${unit}`;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${text}`}
            className={`max-w-full ${isCompact ? 'min-w-1/5 grow' : widthClass}`}
          >
            {isCompact ? (
              <Text variant="strong">{text}</Text>
            ) : (
              <Figure value={value} unit={unit} />
            )}
            <Caption>{label}</Caption>
          </View>
        );
      })}
    </View>
  );
}
