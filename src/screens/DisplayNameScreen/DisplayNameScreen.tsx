import {joiResolver} from '@hookform/resolvers/joi';
import {useAtomValue} from 'jotai';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MAX_LENGTH, userChangesSchema} from '@hitoiki/domain';

import {useUpdateProfile} from '@/api/useAccount';
import {userAtom} from '@/atoms/account';
import Button from '@/components/Button';
import FormScreen from '@/components/forms/FormScreen';
import TextField from '@/components/forms/TextField';
import type {RouteProps} from '@/navigation/routes';

export default function DisplayNameScreen({
  navigation,
}: RouteProps<'DisplayName'>) {
  const {t} = useTranslation();
  const user = useAtomValue(userAtom);
  const update = useUpdateProfile();
  const form = useForm<{displayName: string}>({
    defaultValues: {displayName: user?.hasChosenName ? user.displayName : ''},
    resolver: joiResolver(userChangesSchema),
  });
  const leave = () => navigation.goBack();

  return (
    <FormScreen
      title={t('account.chooseName')}
      submitLabel={t('form.save')}
      isDirty={form.formState.isDirty}
      submission={update}
      onSubmit={form.handleSubmit(changes => update.mutate(changes))}
      onSent={leave}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.nameHint')}
        placeholder={user?.displayName}
        limit={MAX_LENGTH.displayName}
        whenInvalid={t('account.needsName')}
      />
      {!user?.hasChosenName && (
        <Button look="quiet" label={t('account.later')} onPress={leave} />
      )}
    </FormScreen>
  );
}
