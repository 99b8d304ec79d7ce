import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import FoldedMap from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Signpost from 'lucide-react-native/icons/signpost';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {View} from 'react-native';

import {type Color, colors} from '@/theme/tokens';

// Imported one by one, because Metro would bundle the whole set.
const ICONS = {
  account: UserRound,
  addSpot: MapPinPlus,
  address: MapPin,
  back: ArrowLeft,
  check: Check,
  clear: X,
  comment: MessageSquare,
  condition: Coins,
  directions: Navigation,
  edit: Pencil,
  entrance: Footprints,
  favourite: Heart,
  forward: ChevronRight,
  hidden: EyeOff,
  hours: Clock,
  info: Info,
  list: List,
  locate: LocateFixed,
  map: FoldedMap,
  more: Ellipsis,
  noLocation: LocateOff,
  notUsable: ThumbsDown,
  offline: WifiOff,
  problem: CircleAlert,
  prohibited: Ban,
  refresh: RotateCw,
  report: Flag,
  rules: Signpost,
  search: Search,
  settings: Settings,
  share: Share2,
  usable: ThumbsUp,
  zoomIn: ZoomIn,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size: number;
  color: Color;
  isFilled?: boolean;
}

/** Decoration: the control or the text beside it carries the meaning. */
export default function Icon({name, size, color, isFilled}: Props) {
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
