import {useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {analyticsConsentAtom} from '@/atoms/analytics';
import {languageChoiceAtom} from '@/atoms/preferences';
import AppText from '@/components/AppText';
import Divider from '@/components/Divider';
import ChipField from '@/components/forms/ChipField';
import LinkRow from '@/components/LinkRow';
import Screen from '@/components/Screen';
import SwitchRow from '@/components/SwitchRow';
import {useOpenLink} from '@/hooks/useOpenLink';
import {LANGUAGE_CHOICES} from '@/i18n/languages';
import {NOTICES} from '@/navigation/routes';
import {useServices} from '@/services/useServices';

export default function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appInfo} = useServices();
  const openLink = useOpenLink();
  const [consents, setConsents] = useAtom(analyticsConsentAtom);
  const [language, setLanguage] = useAtom(languageChoiceAtom);

  return (
    <Screen title={t('tab.Settings')}>
      <ScrollView>
        <View className="border-b border-line px-5 pb-3 pt-2">
          <ChipField
            label={t('settings.language')}
            options={LANGUAGE_CHOICES}
            labelOf={choice => t(`settings.languages.${choice}`)}
            value={language}
            onPress={setLanguage}
          />
        </View>
        <SwitchRow
          label={t('settings.analytics')}
          hint={t('settings.analyticsHint')}
          isOn={consents}
          onChange={setConsents}
          className="border-b border-line px-5"
        />
        <LinkRow
          label={t('settings.blocked')}
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
        <LinkRow
          label={t('settings.rate')}
          onPress={() => openLink(appInfo.storePageUrl)}
        />
        <Divider />
        {NOTICES.map(notice => (
          <LinkRow
            key={notice}
            label={t(`notice.${notice}.title`)}
            onPress={() => navigation.navigate('Notice', {notice})}
          />
        ))}
        <AppText className="p-5 text-13 text-muted">
          {t('settings.version', {version: appInfo.version})}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
