import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fieldsOf, type IsoTime} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import AppText from '@/components/AppText';
import Divider from '@/components/Divider';
import Icon, {type IconName} from '@/components/Icon';
import Tappable from '@/components/Tappable';
import {useNow} from '@/hooks/useNow';
import {useWriteGate} from '@/hooks/useWriteGate';

function Action({
  icon,
  label,
  open,
}: {
  icon: IconName;
  label: string;
  open(): void;
}) {
  const gate = useWriteGate();
  return (
    <Tappable
      role="button"
      label={label}
      className="flex-row items-center gap-1.5"
      onPress={() => gate(open)}>
      <Icon name={icon} size={18} color="body" />
      <AppText className="font-medium text-14">{label}</AppText>
    </Tappable>
  );
}

interface Props {
  spot: KnownSpot;
  editableUntil: IsoTime | null | undefined;
}

export default function ContributeSection({spot, editableUntil}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const spotId = spot.id;
  const mayEditDirectly = !!editableUntil && now < Date.parse(editableUntil);

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 px-5">
        <Action
          icon="edit"
          label={t(mayEditDirectly ? 'spot.edit' : 'spot.suggestEdit')}
          open={() =>
            navigation.navigate('EditSpot', {
              spotId,
              fields: fieldsOf(spot),
              mayEditDirectly,
            })
          }
        />
        <Action
          icon="comment"
          label={t('comments.write')}
          open={() => navigation.navigate('Comment', {spotId})}
        />
        <Action
          icon="report"
          label={t('report.action')}
          open={() => navigation.navigate('Report', {spotId})}
        />
      </View>
      <Divider />
    </>
  );
}
