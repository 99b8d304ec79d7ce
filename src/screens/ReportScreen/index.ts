export {default} from './ReportScreen';
