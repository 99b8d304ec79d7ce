import {useTranslation} from 'react-i18next';
import {ScrollView, TextInput, useWindowDimensions, View} from 'react-native';

import type {SpotFilters} from '@hitoiki/domain';

import Chip from '@/components/Chip';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import IconCaption from '@/components/IconCaption';
import Tappable from '@/components/Tappable';
import {colors} from '@/theme/tokens';

import {FILTER_CHIPS} from '../filterChips';

interface Props {
  showsList: boolean;
  onToggleList(): void;
  text: string;
  onChangeText(text: string): void;
  /** Undefined hides the chips, which a text search does not go by. */
  filters: SpotFilters | undefined;
  onChangeFilters(filters: SpotFilters): void;
}

export default function HeaderSection({
  showsList,
  onToggleList,
  text,
  onChangeText,
  filters,
  onChangeFilters,
}: Props) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < 350;
  const other = showsList ? 'map' : 'list';

  return (
    <View className="gap-1 border-b border-line pb-1.5 pt-2">
      <View className="flex-row items-center gap-2 pl-4 pr-5">
        <Tappable
          role="button"
          label={t(`map.${other}`)}
          className="items-center justify-center"
          onPress={onToggleList}>
          <Icon name={other} size={22} color="strong" />
          <IconCaption color="strong" text={t(`map.${other}`)} />
        </Tappable>
        <View className="flex-1 flex-row items-center gap-2 rounded-control bg-fill pl-3">
          <Icon name="search" size={18} color="muted" />
          {/* The text goes back in untouched, or an IME would lose its place. */}
          <TextInput
            role="searchbox"
            aria-label={t('map.searchPlaceholder')}
            placeholder={t(isNarrow ? 'map.search' : 'map.searchPlaceholder')}
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={onChangeText}
            enterKeyHint="search"
            autoCapitalize="none"
            className="min-h-11 min-w-0 flex-1 p-0 font-regular text-strong [font-size:0.9375rem]"
          />
          {text !== '' && (
            <IconButton
              icon="clear"
              label={t('map.clearSearch')}
              onPress={() => onChangeText('')}
            />
          )}
        </View>
      </View>
      {filters && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5 px-5">
          {FILTER_CHIPS.map(({labelKey, isOn, toggle}) => (
            <Chip
              key={labelKey}
              role="checkbox"
              label={t(labelKey)}
              isOn={isOn(filters)}
              onPress={() => onChangeFilters(toggle(filters))}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
