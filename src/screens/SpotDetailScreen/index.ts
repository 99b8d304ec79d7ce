export {default} from './SpotDetailScreen';
