import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendar-date';
import { formatShortDate } from '../../domain/dates/format-date';
import { type TripOption, formatTravelDate } from '../../domain/planner/trip-option';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import { getRuleCountryCodes, getRuleTitle } from '../../domain/rules/rule-templates';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { spacing } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { getTextStyle } from '../../shared/theme/typography';

const DETAIL_LINE_COUNT = 2;

interface TripOptionCardProps {
  rule: RuleInstance;
  option: TripOption;
  today: CalendarDate;
  onShowDate: (entryDate: CalendarDate) => void;
}

export function TripOptionCard({ rule, option, today, onShowDate }: TripOptionCardProps): ReactElement {
  const styles = useStyles();

  function addStay(exitDate: CalendarDate): void {
    const countryCodes = getRuleCountryCodes(rule);
    const params = {
      ...(countryCodes.length === 1 && { countryCode: countryCodes[0] }),
      entryDate: option.entryDate,
      exitDate,
    };
    router.push({ pathname: '/stay/new', params });
  }

  function renderAction(): ReactElement {
    if (option.isAllowed) {
      return (
        <Button label="Add as a planned stay" variant="secondary" icon="add" onPress={() => addStay(option.exitDate)} />
      );
    }
    const { nextEntryDate } = option;
    return (
      <Button
        label={
          nextEntryDate
            ? `Next possible start: ${formatShortDate(nextEntryDate, today)}`
            : 'No later start within a year'
        }
        variant="neutral"
        isDisabled={!nextEntryDate}
        onPress={() => nextEntryDate && onShowDate(nextEntryDate)}
      />
    );
  }

  return (
    <Card isFeatured>
      <View accessible aria-live="polite" style={styles.answer}>
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          {getRuleTitle(rule)}
        </Text>
        <Text variant="label" color="textTertiary">
          {option.entryDate === today ? 'From today,' : 'Enter on'} {formatTravelDate(option.entryDate, today)}
        </Text>
        <Text variant="headline" color={option.isAllowed ? 'text' : 'danger'}>
          {option.headline}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.detail}>
          {option.detail}
        </Text>
      </View>
      {renderAction()}
    </Card>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  answer: { gap: spacing.xs },
  // Reserved lines keep the calendar below from moving when the selection changes.
  detail: { minHeight: DETAIL_LINE_COUNT * (getTextStyle('caption', fontScale).lineHeight ?? 0) },
}));
