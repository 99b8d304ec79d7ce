import {useNavigation} from '@react-navigation/native';
import {useAtom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {Author, SpotComment} from '@hitoiki/domain';

import {useDeleteComment, useHideComment} from '@/api/useComments';
import {userAtom} from '@/atoms/account';
import {blockedAuthorsAtom} from '@/atoms/preferences';
import {useWriteGate} from '@/hooks/useWriteGate';
import {showToast} from '@/modals/showToast';

export interface CommentAction {
  name: 'delete' | 'report' | 'block' | 'hide';
  run(): void;
}

/** Returns a function that lists what this person may do with a comment. */
export function useCommentActions(spotId: string) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gate = useWriteGate();
  const user = useAtomValue(userAtom);
  const [blocked, setBlocked] = useAtom(blockedAuthorsAtom);
  const deleteComment = useDeleteComment(spotId);
  const hideComment = useHideComment(spotId);

  function block(author: Author) {
    setBlocked([...blocked, author]);
    showToast(t('comments.blocked'));
  }

  return ({id, author}: SpotComment): CommentAction[] => {
    if (author && author.id === user?.id) {
      return [{name: 'delete', run: () => gate(() => deleteComment(id))}];
    }
    const report = () => navigation.navigate('Report', {spotId, commentId: id});
    const actions: CommentAction[] = [
      {name: 'report', run: () => gate(report)},
    ];
    if (author) actions.push({name: 'block', run: () => block(author)});
    if (user?.isModerator)
      actions.push({name: 'hide', run: () => gate(() => hideComment(id))});
    return actions;
  };
}
