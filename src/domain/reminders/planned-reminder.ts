import type { CountryCode } from '../countries/countries';
import type { CalendarDate } from '../dates/calendar-date';
import type { RuleStatus } from '../rules/rule-status';

interface PlannedReminderBase {
  id: string;
  sourceId: string;
  date: CalendarDate;
}

export interface DocumentReminder extends PlannedReminderBase {
  sourceType: 'document';
  documentTitle: string;
  offsetDays: number;
}

export interface RuleReminder extends PlannedReminderBase {
  sourceType: 'rule';
  ruleTitle: string;
  status: Exclude<RuleStatus, 'green'>;
  /** The counter on `date`: "10 days left". */
  summary: string;
  /** The country of the stay that a reminder scheduled ahead assumes. Null for an immediate alert. */
  countryCode: CountryCode | null;
}

export type PlannedReminder = DocumentReminder | RuleReminder;

export interface ReminderPlan {
  /** The reminders that fire at `REMINDER_HOUR` on their date, earliest first. */
  upcoming: readonly PlannedReminder[];
  /** One reminder, to deliver now, for each rule whose status is worse than the user has been told. */
  alerts: readonly RuleReminder[];
  /** Maps the id of each enabled rule to the worst status that needs no alert, before `alerts` are delivered. */
  notifiedStatuses: ReadonlyMap<string, RuleStatus>;
}
