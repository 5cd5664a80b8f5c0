export { RosterImportScreen as default } from '../../../src/components/rosterImport/RosterImportScreen';
