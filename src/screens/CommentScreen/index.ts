export {default} from './CommentScreen';
