export { TeamsAndTagsScreen as default } from '../src/components/teams/TeamsAndTagsScreen';
