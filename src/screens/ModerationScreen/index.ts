export {default} from './ModerationScreen';
