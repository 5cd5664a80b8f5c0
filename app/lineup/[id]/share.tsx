export { SharePrintScreen as default } from '../../../src/components/outputs/SharePrintScreen';
