import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {cutToLength, MAX_LENGTH, type Position} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import {useTextSearch} from '@/api/useTextSearch';
import Message from '@/components/Message';
import SpotList from '@/components/spots/SpotList';

const TYPING_PAUSE_MS = 300;

interface Props {
  text: string;
  near: Position;
  origin: Position | undefined;
  onChoose(spot: KnownSpot): void;
}

export default function MatchesSection({text, near, origin, onChoose}: Props) {
  const {t} = useTranslation();
  const [settledText, setSettledText] = useState('');
  const {spots, hasFailed, refetch} = useTextSearch(settledText, near);

  useEffect(() => {
    const query = cutToLength(text.trim(), MAX_LENGTH.searchText);
    const timer = setTimeout(() => setSettledText(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <SpotList
      items={spots}
      origin={origin}
      hasFailed={hasFailed}
      reload={refetch}
      onChoose={onChoose}
      whenEmpty={
        <Message
          icon="search"
          title={t('map.nothingFound')}
          body={t('map.nothingFoundBody')}
        />
      }
    />
  );
}
