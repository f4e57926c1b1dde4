export { ImportScreen as default } from '../../src/features/backup/import-screen';
