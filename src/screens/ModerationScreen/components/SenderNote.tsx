import {useTranslation} from 'react-i18next';

import type {QueuedReport} from '@hitoiki/domain';

import AppText from '@/components/AppText';
import {useNow} from '@/hooks/useNow';
import {authorPhrase, dayPhrase, joinPhrases} from '@/i18n/phrases';

export default function SenderNote({
  item,
}: {
  item: Pick<QueuedReport, 'note' | 'author' | 'createdAt'>;
}) {
  const {t} = useTranslation();
  const now = useNow();
  const {note, author, createdAt} = item;
  return (
    <>
      {note ? <AppText className="text-14">{note}</AppText> : null}
      <AppText selectable className="text-12 text-muted">
        {joinPhrases(authorPhrase(t, author), dayPhrase(t, createdAt, now))}
        {/* The id is what an operator needs to suspend the account. */}
        {author && `\n${author.id}`}
      </AppText>
    </>
  );
}
