export { redirectExternalLink as redirectSystemPath } from '../src/features/lock/redirect-external-link';
