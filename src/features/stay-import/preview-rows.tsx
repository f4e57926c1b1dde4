import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { getCountryName, getCountryNameInSentence } from '../../domain/countries/countries';
import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatDate, formatDateRange } from '../../domain/dates/format-date';
import type { ImportError, ImportedStay, SourceLine, StayCorrection } from '../../domain/stay-import/import-result';
import type { StayAddition } from '../../domain/stay-import/plan-stay-import';
import { STAY_TYPE_LABELS, type StayDates, countStayDays } from '../../domain/stays/stay';
import { formatCount, formatNumber } from '../../domain/text/format-quantity';
import { Chip, ChipRow } from '../../shared/components/chip';
import { Flag } from '../../shared/components/flag';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { SourceText } from './source-text';

export const DATE_FIELD_LABELS: Record<StayCorrection['field'], string> = {
  entryDate: 'Entry date',
  exitDate: 'Exit date',
};

type CorrectionHandler = (correction: StayCorrection) => void;

/** Always gives the year, so that a misread one is visible. */
function formatFullDates({ entryDate, exitDate }: StayDates): string {
  return exitDate === null ? `${formatDate(entryDate)}, no exit` : formatDateRange(entryDate, exitDate);
}

function formatLineNumber(lineNumber: number): string {
  return `Line ${formatNumber(lineNumber)}`;
}

interface StayRowProps extends PropsWithChildren {
  stay: ImportedStay;
  today: CalendarDate;
}

export function StayRow({ stay, today, children }: StayRowProps): ReactElement {
  const styles = useStyles();
  const details = [formatLineNumber(stay.lineNumber), STAY_TYPE_LABELS[stay.stayType], stay.cities.join(', ')];
  return (
    <View style={[styles.row, styles.stayRow]}>
      <View style={styles.flag}>
        <Flag countryCode={stay.countryCode} />
      </View>
      <View style={styles.content}>
        <View accessible>
          <View style={styles.titleRow}>
            <Text variant="itemTitle" style={styles.title}>
              {getCountryName(stay.countryCode)}
            </Text>
            <Text variant="numeric" color="textSecondary">
              {formatCount(countStayDays(stay, today), 'day')}
            </Text>
          </View>
          <Text color="textSecondary">{formatFullDates(stay)}</Text>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

function describeConflict({ nextStay, overlappingStay }: StayAddition): string | null {
  if (nextStay) {
    const nextEntry = `${getCountryNameInSentence(nextStay.countryCode)} on ${formatDate(nextStay.entryDate)}`;
    return `Counts every day until today, though you entered ${nextEntry}.`;
  }
  if (!overlappingStay) return null;
  return `Overlaps ${getCountryNameInSentence(overlappingStay.countryCode)}, ${formatFullDates(overlappingStay)}.`;
}

interface AdditionRowProps {
  addition: StayAddition;
  today: CalendarDate;
  onCorrect: CorrectionHandler;
}

export function AdditionRow({ addition, today, onCorrect }: AdditionRowProps): ReactElement {
  const { stay, nextStay, correctedField } = addition;
  const conflict = describeConflict(addition);
  return (
    <StayRow stay={stay} today={today}>
      {conflict !== null && (
        <Text variant="captionStrong" color="warningText">
          {conflict}
        </Text>
      )}
      {nextStay && (
        <DateChip
          verb="Add"
          correction={{ stay: { ...stay, exitDate: nextStay.entryDate }, field: 'exitDate' }}
          onPress={onCorrect}
        />
      )}
      {correctedField && <DateChip verb="Change" correction={{ stay, field: correctedField }} onPress={onCorrect} />}
    </StayRow>
  );
}

export function ErrorRow({ error, onCorrect }: { error: ImportError; onCorrect: CorrectionHandler }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text>
        <Text variant="bodyStrong" color={error.correction ? 'warningText' : 'danger'}>
          {formatLineNumber(error.lineNumber)}:
        </Text>{' '}
        {error.message}
      </Text>
      <SourceText text={error.text} />
      {error.correction && <DateChip verb="Add" correction={error.correction} onPress={onCorrect} />}
    </View>
  );
}

export function IgnoredRow({ line }: { line: SourceLine }): ReactElement {
  return (
    <View accessible style={useStyles().row}>
      <Text variant="caption" color="textTertiary">
        {formatLineNumber(line.lineNumber)}
      </Text>
      <SourceText text={line.text} />
    </View>
  );
}

interface DateChipProps {
  verb: 'Add' | 'Change';
  correction: StayCorrection;
  onPress: CorrectionHandler;
}

function DateChip({ verb, correction, onPress }: DateChipProps): ReactElement {
  const label = `${verb} ${DATE_FIELD_LABELS[correction.field].toLowerCase()}`;
  return (
    <ChipRow>
      <Chip
        icon="calendar"
        label={label}
        accessibilityLabel={`${label}, line ${correction.stay.lineNumber}`}
        onPress={() => onPress(correction)}
      />
    </ChipRow>
  );
}

const useStyles = createStyleHook(({ fontScale, isLargeText }) => ({
  row: { paddingVertical: spacing.md, gap: spacing.sm },
  stayRow: { flexDirection: 'row', gap: spacing.md },
  flag: { height: 24 * fontScale, justifyContent: 'center' },
  content: { flex: 1, gap: spacing.sm },
  titleRow: isLargeText ? {} : { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: isLargeText ? {} : { flex: 1 },
}));
