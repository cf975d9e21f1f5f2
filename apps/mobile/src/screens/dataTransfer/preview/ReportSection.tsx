import { Caption, QuietButton, RowGroup, Section, Text } from '@chalkmark/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportGroup } from '@/data/import/types';
import { joinParts } from '@/formatting/joinParts';

const INITIAL_RANGE_COUNT = 6;
const RANGES_PER_PAGE = 200;

type ReportSectionProps<Reason> = {
  label: string;
  groups: readonly ReportGroup<Reason>[];
  describeReason: (reason: Reason) => string;
};

/** Collapses runs of consecutive numbers: 2, 3, 4, 9 gives "2–4" and "9". */
function formatLineRanges(lineNumbers: readonly number[]): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const lineNumber of lineNumbers) {
    const range = ranges.at(-1);
    if (range?.last === lineNumber - 1) range.last = lineNumber;
    else ranges.push({ first: lineNumber, last: lineNumber });
  }
  return ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
}

function ReportRow({ title, group }: { title: string; group: ReportGroup<string> }): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_RANGE_COUNT);
  const ranges = formatLineRanges(group.lineNumbers);
  const lines = ranges.slice(0, shownCount).join(', ');
  return (
    <View className="items-start px-4 py-3">
      <Text variant="control">{title}</Text>
      <Caption>
        {joinParts([
          t('dataTransfer.rowCount', { count: group.rowCount }),
          t('dataTransfer.lines', { count: group.lineNumbers.length, lines }),
        ])}
      </Caption>
      {ranges.length > shownCount && (
        <QuietButton
          label={t('dataTransfer.moreLines')}
          icon={ChevronDown}
          onPress={() => setShownCount(shownCount + RANGES_PER_PAGE)}
        />
      )}
    </View>
  );
}

/** The rows that an import skips or adjusts, grouped by reason. */
export function ReportSection<Reason extends string>({
  label,
  groups,
  describeReason,
}: ReportSectionProps<Reason>): ReactNode {
  if (groups.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {groups.map(group => (
          <ReportRow key={group.reason} title={describeReason(group.reason)} group={group} />
        ))}
      </RowGroup>
    </Section>
  );
}
