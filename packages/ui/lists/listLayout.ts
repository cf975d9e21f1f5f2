import type { ViewStyle } from 'react-native';

/** The padding of `PageContent`, for lists. */
export const LIST_CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: 20,
  paddingTop: 4,
  paddingBottom: 20,
};
