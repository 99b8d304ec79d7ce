export {default} from './FavouritesScreen';
