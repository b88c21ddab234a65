import { jest } from '@jest/globals';
import { Children, Component } from 'react';
import { View } from 'react-native';

/** Keeps every page mounted and shows one. Animated needs it to be a class, like the real one. */
class PagerView extends Component<any> {
  state = { shown: this.props.initialPage ?? 0 };

  setPage = (position) => {
    if (position === this.state.shown) return;
    this.setState({ shown: position });
    this.props.onPageSelected?.({ nativeEvent: { position } });
  };

  setPageWithoutAnimation = this.setPage;

  render() {
    return Children.map(this.props.children, (page, index) => (
      <View aria-hidden={index !== this.state.shown}>{page}</View>
    ));
  }
}

jest.doMock('react-native-pager-view', () => ({ __esModule: true, default: PagerView }));
