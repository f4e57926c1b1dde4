export { PlannerScreen as default } from '../../src/features/planner/planner-screen';
