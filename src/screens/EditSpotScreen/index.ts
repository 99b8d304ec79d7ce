export {default} from './EditSpotScreen';
