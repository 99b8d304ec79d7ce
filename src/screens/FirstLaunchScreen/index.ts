export {default} from './FirstLaunchScreen';
