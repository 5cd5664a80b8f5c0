export { ExportScreen as default } from '../src/components/share/ExportScreen';
