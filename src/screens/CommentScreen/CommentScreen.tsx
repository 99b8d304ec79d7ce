import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {commentSchema, MAX_LENGTH} from '@hitoiki/domain';

import {usePostComment} from '@/api/useComments';
import FormScreen from '@/components/forms/FormScreen';
import TextField from '@/components/forms/TextField';
import {showToast} from '@/modals/showToast';
import type {RouteProps} from '@/navigation/routes';

export default function CommentScreen({
  route,
  navigation,
}: RouteProps<'Comment'>) {
  const {t} = useTranslation();
  const post = usePostComment(route.params.spotId);
  const form = useForm({
    defaultValues: {text: ''},
    resolver: joiResolver(commentSchema),
  });

  return (
    <FormScreen
      title={t('comments.write')}
      submitLabel={t('comments.post')}
      isDirty={form.formState.isDirty}
      submission={post}
      onSubmit={form.handleSubmit(comment => post.mutate(comment))}
      onSent={() => {
        showToast(t('comments.posted'));
        navigation.goBack();
      }}>
      <TextField
        control={form.control}
        name="text"
        label={t('comments.yours')}
        hint={t('comments.hint')}
        limit={MAX_LENGTH.comment}
        whenInvalid={t('comments.needsText')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
