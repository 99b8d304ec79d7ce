import {useAtom, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {STATUSES} from '@hitoiki/domain';

import {analyticsConsentAtom} from '@/atoms/analytics';
import {ageNoticeAcceptedAtom} from '@/atoms/preferences';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Screen from '@/components/Screen';
import StatusBadge from '@/components/spots/StatusBadge';
import SwitchRow from '@/components/SwitchRow';

import Logo from './components/Logo';
import NoticePoint from './components/NoticePoint';

export default function FirstLaunchScreen() {
  const {t} = useTranslation();
  const [consents, setConsents] = useAtom(analyticsConsentAtom);
  const setAccepted = useSetAtom(ageNoticeAcceptedAtom);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-between gap-6 px-5 pb-5 pt-10">
        <View>
          <Logo />
          <AppText
            role="heading"
            className="mt-3 font-bold text-28 text-strong">
            {t('common.appName')}
          </AppText>
          <AppText className="mt-1 text-16">{t('firstLaunch.tagline')}</AppText>
          <View className="mt-4 gap-1.5">
            {STATUSES.map(status => (
              <StatusBadge key={status} status={status} />
            ))}
          </View>
          <View className="mt-6 gap-4">
            <NoticePoint icon="prohibited" topic="age" />
            <NoticePoint icon="rules" topic="manners" />
            <NoticePoint icon="info" topic="change" />
          </View>
        </View>
        <View className="gap-3">
          <SwitchRow
            label={t('settings.analytics')}
            hint={t('firstLaunch.analyticsHint')}
            isOn={consents}
            onChange={setConsents}
            className="rounded-card bg-fill px-4"
          />
          <Button
            label={t('firstLaunch.agree')}
            className="min-h-14"
            onPress={() => setAccepted(true)}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
