export {default} from './AccountScreen';
