import {View} from 'react-native';

export default function Divider() {
  return <View className="h-1.5 bg-fill" />;
}
