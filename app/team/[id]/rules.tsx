export { RulesScreen as default } from '../../../src/components/innings/RulesScreen';
