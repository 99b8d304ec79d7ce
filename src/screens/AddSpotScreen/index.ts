export {default} from './AddSpotScreen';
