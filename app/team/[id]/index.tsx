export { TeamFormScreen as default } from '../../../src/components/teams/TeamFormScreen';
