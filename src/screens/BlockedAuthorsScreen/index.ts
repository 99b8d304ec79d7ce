export {default} from './BlockedAuthorsScreen';
