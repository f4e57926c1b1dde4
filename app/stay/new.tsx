export { NewStayScreen as default } from '../../src/features/stays/new-stay-screen';
