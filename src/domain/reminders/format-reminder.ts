import { getCountryNameInSentence } from '../countries/countries';
import { addDays } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import { formatCount } from '../text/format-quantity';
import type { DocumentReminder, PlannedReminder, RuleReminder } from './planned-reminder';
import type { Reminder } from './reminder';

type ReminderText = Pick<Reminder, 'title' | 'body'>;

/** With `isPrivate`, the text names no document, rule or country. It never contains a document number. */
export function formatReminder(reminder: PlannedReminder, isPrivate: boolean): ReminderText {
  if (reminder.sourceType === 'document') return formatDocumentReminder(reminder, isPrivate);
  return formatRuleReminder(reminder, isPrivate);
}

function formatDocumentReminder(
  { documentTitle, date, offsetDays }: DocumentReminder,
  isPrivate: boolean,
): ReminderText {
  const dueText = offsetDays === 0 ? 'today' : `in ${formatCount(offsetDays, 'day')}`;
  if (isPrivate) return { title: `A document expires ${dueText}`, body: 'Open Daymark to see which one.' };
  return { title: documentTitle, body: `Expires ${dueText}, on ${formatDate(addDays(date, offsetDays))}.` };
}

function formatRuleReminder(
  { ruleTitle, status, summary, countryCode }: RuleReminder,
  isPrivate: boolean,
): ReminderText {
  if (isPrivate) {
    const title = status === 'red' ? 'You’ve reached a day limit' : 'You’re close to a day limit';
    return { title, body: 'Open Daymark to see your count.' };
  }
  const assumption = countryCode ? ` if you’re in ${getCountryNameInSentence(countryCode)} today` : '';
  return { title: ruleTitle, body: `${summary}${assumption}.` };
}
