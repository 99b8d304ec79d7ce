export {default} from './NoticeScreen';
