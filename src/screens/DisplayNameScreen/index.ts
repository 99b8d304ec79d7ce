export {default} from './DisplayNameScreen';
