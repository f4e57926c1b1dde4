export { ImportStaysScreen as default } from '../src/features/stay-import/import-stays-screen';
