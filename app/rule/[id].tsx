export { RuleDetailScreen as default } from '../../src/features/rules/rule-detail-screen';
