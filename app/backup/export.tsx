export { ExportScreen as default } from '../../src/features/backup/export-screen';
