import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { formatDate, formatWeekday } from '../../domain/dates/format-date';
import { IconButton } from '../../shared/components/button';
import { Disclaimer } from '../../shared/components/disclaimer';
import { TabScreen } from '../../shared/layout/tab-screen';
import { BackupPrompt } from '../backup/backup-prompt';
import { ExpiringDocumentsSection } from '../documents/expiring-documents-section';
import { PlannedStaysSection } from '../planner/planned-stays-section';
import { RemindersOffBanner } from '../reminders/reminders-off-banner';
import { EnabledRuleCards } from '../rules/enabled-rule-cards';
import { CurrentStayCard } from './current-stay-card';
import { OverlapQuestionCard } from './overlap-question-card';
import { SetupSuggestions } from './setup-suggestions';

export function HomeScreen(): ReactElement {
  const today = useToday();
  const hasEnabledRule = useJournal((journal) => journal.ruleInstances.some((rule) => rule.enabled));
  return (
    <TabScreen
      label={`${formatWeekday(today)} ${formatDate(today)}`}
      title="Daymark"
      action={<IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />}
    >
      <RemindersOffBanner />
      <CurrentStayCard />
      <OverlapQuestionCard />
      <EnabledRuleCards />
      <ExpiringDocumentsSection />
      <PlannedStaysSection />
      <SetupSuggestions />
      <BackupPrompt />
      {hasEnabledRule && <Disclaimer />}
    </TabScreen>
  );
}
