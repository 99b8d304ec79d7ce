import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {signInSchema, type User} from '@hitoiki/domain';

import {failureOf} from '@/api/failure';
import {useRequestCode, useSignIn} from '@/api/useAccount';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import TextField from '@/components/forms/TextField';
import {showToast} from '@/modals/showToast';

interface Props {
  email: string;
  onChangeEmail(): void;
  onSignedIn(user: User): void;
}

export default function CodeSection({email, onChangeEmail, onSignedIn}: Props) {
  const {t} = useTranslation();
  const signIn = useSignIn();
  const resend = useRequestCode();
  const form = useForm({
    defaultValues: {email, code: ''},
    resolver: joiResolver(signInSchema),
  });

  const submit = form.handleSubmit(attempt =>
    signIn.mutate(attempt, {
      onSuccess: ({user}) => onSignedIn(user),
      onError(error) {
        if (failureOf(error) !== 'wrongCode') return;
        form.setError('code', {
          type: 'server',
          message: t('failure.wrongCode'),
        });
      },
    }),
  );

  return (
    <>
      <AppText>{t('signIn.codeSent', {email})}</AppText>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        whenInvalid={t('signIn.badCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t('signIn.title')}
        isBusy={signIn.isPending}
        onPress={submit}
      />
      <ButtonRow>
        <Button
          look="quiet"
          label={t('signIn.resend')}
          isBusy={resend.isPending}
          onPress={() =>
            resend.mutate(email, {
              onSuccess: () => showToast(t('signIn.resent')),
            })
          }
        />
        <Button
          look="quiet"
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </ButtonRow>
    </>
  );
}
