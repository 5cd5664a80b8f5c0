export { BackupScreen as default } from '../src/components/share/BackupScreen';
