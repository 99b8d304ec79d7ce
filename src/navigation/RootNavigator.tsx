import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';

import {ageNoticeAcceptedAtom} from '@/atoms/preferences';
import TripBottomSheet from '@/modals/TripBottomSheet';
import AddSpotScreen from '@/screens/AddSpotScreen';
import BlockedAuthorsScreen from '@/screens/BlockedAuthorsScreen';
import CommentScreen from '@/screens/CommentScreen';
import DisplayNameScreen from '@/screens/DisplayNameScreen';
import EditSpotScreen from '@/screens/EditSpotScreen';
import FirstLaunchScreen from '@/screens/FirstLaunchScreen';
import ModerationScreen from '@/screens/ModerationScreen';
import MyPostsScreen from '@/screens/MyPostsScreen';
import NoticeScreen from '@/screens/NoticeScreen';
import ReportScreen from '@/screens/ReportScreen';
import SignInScreen from '@/screens/SignInScreen';
import SpotDetailScreen from '@/screens/SpotDetailScreen';
import {colors} from '@/theme/tokens';

import type {Routes} from './routes';
import SignInOn401 from './SignInOn401';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.white},
};

export default function RootNavigator() {
  const hasAccepted = useAtomValue(ageNoticeAcceptedAtom);
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {hasAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="SpotDetail"
              component={SpotDetailScreen}
              getId={({params}) => params.spotId}
            />
            <Stack.Screen name="AddSpot" component={AddSpotScreen} />
            <Stack.Screen name="EditSpot" component={EditSpotScreen} />
            <Stack.Screen name="Comment" component={CommentScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
            <Stack.Screen name="MyPosts" component={MyPostsScreen} />
            <Stack.Screen name="Moderation" component={ModerationScreen} />
            <Stack.Screen
              name="BlockedAuthors"
              component={BlockedAuthorsScreen}
            />
            <Stack.Screen name="Notice" component={NoticeScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        )}
      </Stack.Navigator>
      <SignInOn401 />
      <TripBottomSheet />
    </NavigationContainer>
  );
}
