import {useTranslation} from 'react-i18next';

import type {SpotComment} from '@hitoiki/domain';

import Button from '@/components/Button';
import {authorPhrase} from '@/i18n/phrases';
import Sheet from '@/modals/Sheet';

import type {CommentAction} from '../hooks/useCommentActions';

interface Props {
  comment: SpotComment;
  actions: CommentAction[];
  onClose(): void;
}

export default function CommentBottomSheet({comment, actions, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={authorPhrase(t, comment.author)}
      body={comment.text}
      onClose={onClose}>
      {actions.map(({name, run}) => (
        <Button
          key={name}
          look={name === 'delete' ? 'danger' : 'outline'}
          label={t(`comments.${name}`)}
          onPress={() => {
            onClose();
            run();
          }}
        />
      ))}
      <Button look="quiet" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
