export { NewPlayerScreen as default } from '../../src/components/players/NewPlayerScreen';
