export { SeasonScreen as default } from '../../../src/components/innings/SeasonScreen';
