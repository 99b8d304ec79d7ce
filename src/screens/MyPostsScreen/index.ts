export {default} from './MyPostsScreen';
