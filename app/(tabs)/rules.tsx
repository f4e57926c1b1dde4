export { RulesScreen as default } from '../../src/features/rules/rules-screen';
