export { ImportScreen as default } from '../src/components/share/ImportScreen';
