import { screen, within } from '@testing-library/react-native';

/** The first line of text of each visible row with `testID`, in display order. */
export function listRowTitles(testID) {
  return screen
    .queryAllByTestId(testID)
    .map(row => ({
      top: getListOffset(row),
      title: within(row).getAllByText(/./)[0].props.children,
    }))
    .sort((left, right) => left.top - right.top)
    .map(({ title }) => title);
}

/** FlashList recycles rows, so their position is in a style, not in the order of the tree. */
function getListOffset(row) {
  let element = row;
  while (element && element.props.style?.top === undefined) {
    element = element.parent;
  }
  return element?.props.style.top ?? 0;
}
