import {Component, type PropsWithChildren} from 'react';
import {Translation} from 'react-i18next';
import {View} from 'react-native';

import Button from './Button';
import Message from './Message';

/** Its way back mounts the navigator afresh, which opens on the map. */
export default class CrashBoundary extends Component<PropsWithChildren> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Translation>
        {t => (
          <View className="flex-1 bg-white">
            <Message
              icon="problem"
              title={t('common.crashTitle')}
              body={t('common.crashBody')}>
              <Button
                label={t('common.backToMap')}
                onPress={() => this.setState({hasCrashed: false})}
              />
            </Message>
          </View>
        )}
      </Translation>
    );
  }
}
