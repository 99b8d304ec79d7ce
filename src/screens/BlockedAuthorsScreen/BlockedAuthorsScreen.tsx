import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {blockedAuthorsAtom} from '@/atoms/preferences';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Message from '@/components/Message';
import Screen from '@/components/Screen';

export default function BlockedAuthorsScreen() {
  const {t} = useTranslation();
  const [blocked, setBlocked] = useAtom(blockedAuthorsAtom);

  return (
    <Screen hasBack title={t('settings.blocked')}>
      {blocked.length === 0 ? (
        <Message
          icon="prohibited"
          title={t('settings.noneBlocked')}
          body={t('settings.noneBlockedBody')}
        />
      ) : (
        <ScrollView>
          {blocked.map(author => (
            <View
              key={author.id}
              className="flex-row items-center border-b border-line py-1 pl-5 pr-2">
              <AppText className="flex-1 font-medium text-strong">
                {author.displayName}
              </AppText>
              <Button
                look="quiet"
                label={t('settings.unblock')}
                accessibilityHint={author.displayName}
                onPress={() =>
                  setBlocked(blocked.filter(other => other !== author))
                }
              />
            </View>
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}
