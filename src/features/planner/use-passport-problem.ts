import { useJournal } from '../../application/journal-store';
import { useToday } from '../../application/today-store';
import { type PassportProblem, findPassportProblem, needsPassportCheck } from '../../domain/planner/passport-check';
import type { Stay } from '../../domain/stays/stay';
import { useEnabledRules } from './use-enabled-rules';

export function usePassportProblem(stay: Stay): PassportProblem | null {
  const documents = useJournal((journal) => journal.documents);
  const enabledRules = useEnabledRules();
  const today = useToday();
  return needsPassportCheck(enabledRules, stay, today) ? findPassportProblem(documents, stay) : null;
}
