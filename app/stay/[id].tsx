export { EditStayScreen as default } from '../../src/features/stays/edit-stay-screen';
