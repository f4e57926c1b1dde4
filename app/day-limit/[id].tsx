export { DayLimitEditorScreen as default } from '../../src/features/day-limit/day-limit-editor-screen';
