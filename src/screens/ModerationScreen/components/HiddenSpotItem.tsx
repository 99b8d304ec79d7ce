import type {ModeratedSpot} from '@hitoiki/domain';

import AppText from '@/components/AppText';

import QueueCard from './QueueCard';

export default function HiddenSpotItem({item}: {item: ModeratedSpot}) {
  return (
    <QueueCard spot={item} acts={[{on: 'spots', id: item.id, act: 'restore'}]}>
      <AppText className="text-14">{item.address || item.entranceNote}</AppText>
    </QueueCard>
  );
}
