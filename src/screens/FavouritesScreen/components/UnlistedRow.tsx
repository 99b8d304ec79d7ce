import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useChangeFavourites} from '@/api/useFavourites';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import {useWriteGate} from '@/hooks/useWriteGate';

export default function UnlistedRow({spotId}: {spotId: string}) {
  const {t} = useTranslation();
  const gate = useWriteGate();
  const changeFavourites = useChangeFavourites();
  return (
    <View className="flex-row items-center gap-3 border-b border-line py-2 pl-5 pr-2">
      <Icon name="hidden" size={26} color="muted" />
      <AppText className="flex-1 text-16 text-muted">
        {t('spot.unlisted')}
      </AppText>
      <Button
        look="quiet"
        label={t('favourites.removeUnlisted')}
        onPress={() => gate(() => changeFavourites({removeId: spotId}))}
      />
    </View>
  );
}
