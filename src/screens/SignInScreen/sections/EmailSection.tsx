import {joiResolver} from '@hookform/resolvers/joi';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {codeRequestSchema, MAX_LENGTH} from '@hitoiki/domain';

import {useRequestCode} from '@/api/useAccount';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import TextField from '@/components/forms/TextField';

interface Props {
  email: string;
  onCodeSent(email: string): void;
}

export default function EmailSection({email, onCodeSent}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const request = useRequestCode();
  const form = useForm({
    defaultValues: {email},
    resolver: joiResolver(codeRequestSchema),
  });
  const submit = form.handleSubmit(values =>
    request.mutate(values.email, {onSuccess: () => onCodeSent(values.email)}),
  );

  return (
    <>
      <AppText>{t('signIn.reason')}</AppText>
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        limit={MAX_LENGTH.email}
        whenInvalid={t('signIn.badEmail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t('signIn.sendCode')}
        isBusy={request.isPending}
        onPress={submit}
      />
      <AppText className="text-13 text-muted">{t('signIn.agreement')}</AppText>
      <ButtonRow>
        {(['terms', 'privacy'] as const).map(notice => (
          <Button
            key={notice}
            look="quiet"
            label={t(`notice.${notice}.title`)}
            onPress={() => navigation.navigate('Notice', {notice})}
          />
        ))}
      </ButtonRow>
    </>
  );
}
