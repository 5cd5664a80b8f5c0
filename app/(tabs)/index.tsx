export { LineupsScreen as default } from '../../src/components/lineups/LineupsScreen';
