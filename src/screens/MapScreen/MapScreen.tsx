import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';

import type {KnownSpot} from '@/api/knownSpot';
import {mapDestinationAtom} from '@/api/spotlight';
import {noteEventAtom} from '@/atoms/analytics';
import Screen from '@/components/Screen';

import {useBackButton} from './hooks/useBackButton';
import {useFinder} from './hooks/useFinder';
import BannerSection from './sections/BannerSection';
import HeaderSection from './sections/HeaderSection';
import ListSection from './sections/ListSection';
import MapSection from './sections/MapSection';
import MatchesSection from './sections/MatchesSection';

export default function MapScreen() {
  const finder = useFinder();
  const noteEvent = useSetAtom(noteEventAtom);
  const goTo = useSetAtom(mapDestinationAtom);
  const [showsList, setShowsList] = useState(false);
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';
  const isMapCovered = isSearching || showsList;

  function endSearch() {
    setText('');
    Keyboard.dismiss();
  }

  function toggleList() {
    if (!showsList) noteEvent('listOpened');
    endSearch();
    setShowsList(!showsList);
  }

  function choose(spot: KnownSpot) {
    noteEvent('textSearched');
    endSearch();
    goTo(spot);
  }

  useBackButton(isMapCovered, isSearching ? endSearch : toggleList);

  return (
    <Screen>
      <HeaderSection
        showsList={showsList}
        onToggleList={toggleList}
        text={text}
        onChangeText={setText}
        filters={isSearching ? undefined : finder.filters}
        onChangeFilters={finder.changeFilters}
      />
      <BannerSection finder={finder} />
      <View className="flex-1">
        {/* The map stays mounted under the list, and so keeps its place. */}
        <MapSection finder={finder} isCovered={isMapCovered} />
        {isMapCovered && (
          <View className="absolute inset-0 bg-white">
            {isSearching ? (
              <MatchesSection
                text={text}
                near={finder.view.camera.centre}
                origin={finder.location.fix}
                onChoose={choose}
              />
            ) : (
              <ListSection finder={finder} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}
