// Extends @gorhom/bottom-sheet's mock, which renders no `handleComponent`.
const bottomSheetMock = require('@gorhom/bottom-sheet/mock');

export const { BottomSheetScrollView, BottomSheetView: BottomSheetHandle } = bottomSheetMock;

export default class FakeBottomSheet extends bottomSheetMock.default {
  render() {
    const { handleComponent: Handle, children } = this.props;
    return (
      <>
        <Handle />
        {children}
      </>
    );
  }
}
