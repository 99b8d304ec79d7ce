export {default} from './SignInScreen';
