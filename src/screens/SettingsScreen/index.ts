export {default} from './SettingsScreen';
