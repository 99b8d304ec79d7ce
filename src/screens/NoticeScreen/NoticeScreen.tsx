import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Screen from '@/components/Screen';
import {useOpenLink} from '@/hooks/useOpenLink';
import type {RouteProps} from '@/navigation/routes';
import {useServices} from '@/services/useServices';

import {LIBRARIES_BY_LICENCE} from './libraries';

export default function NoticeScreen({route}: RouteProps<'Notice'>) {
  const {t} = useTranslation();
  const {notice} = route.params;
  const email = useServices().appInfo.contactEmail;
  const openLink = useOpenLink();

  return (
    <Screen hasBack title={t(`notice.${notice}.title`)}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-5 pb-6 pt-2">
        {t(`notice.${notice}.paragraphs`, {returnObjects: true, email}).map(
          paragraph => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ),
        )}
        {notice === 'contact' && (
          <Button
            label={t('notice.contact.write')}
            onPress={() => openLink(`mailto:${email}`)}
          />
        )}
        {notice === 'licences' &&
          Object.entries(LIBRARIES_BY_LICENCE).map(([licence, names]) => (
            <View key={licence} className="gap-1">
              <AppText role="heading" className="font-bold text-strong">
                {licence}
              </AppText>
              <AppText className="text-13">{names.join('\n')}</AppText>
            </View>
          ))}
      </ScrollView>
    </Screen>
  );
}
