import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '../AppText';

interface Props {
  label: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

export default function Field({label, hint, problem, children}: Props) {
  return (
    <View className="gap-1.5">
      <AppText className="font-bold text-14 text-strong">{label}</AppText>
      {children}
      {problem ? (
        <AppText role="alert" className="font-medium text-13 text-warning">
          {problem}
        </AppText>
      ) : null}
      {hint && !problem ? (
        <AppText className="text-13 text-muted">{hint}</AppText>
      ) : null}
    </View>
  );
}
