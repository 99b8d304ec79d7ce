import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon, {type IconName} from '@/components/Icon';
import IconCaption from '@/components/IconCaption';
import Tappable from '@/components/Tappable';

import type {TabRoutes} from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Map: 'map',
  Favourites: 'favourite',
  Account: 'account',
  Settings: 'settings',
};

export default function TabStrip({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const {t} = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-white"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'strong' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            label={t(`tab.${name}`)}
            aria-selected={isSelected}
            className="flex-1 items-center gap-0.5 pb-2 pt-2.5"
            onPress={() => navigation.navigate(name)}>
            <Icon name={ICONS[name]} size={22} color={color} />
            <IconCaption color={color} text={t(`tab.${name}`)} />
          </Tappable>
        );
      })}
    </View>
  );
}
