export { CountryScreen as default } from '../../src/features/journey/country-screen';
