import {useTranslation} from 'react-i18next';

import Screen from '@/components/Screen';
import SignedInOnly from '@/components/SignedInOnly';

import FavouritesSection from './sections/FavouritesSection';

export default function FavouritesScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('tab.Favourites')}>
      <SignedInOnly icon="favourite" reason={t('favourites.signedOut')}>
        <FavouritesSection />
      </SignedInOnly>
    </Screen>
  );
}
