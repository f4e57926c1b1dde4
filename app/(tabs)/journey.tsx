export { JourneyScreen as default } from '../../src/features/journey/journey-screen';
