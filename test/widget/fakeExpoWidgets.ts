/**
 * Replaces expo-widgets. Each update replaces the stored value, as in the library: iOS reads
 * `storedTimeline`, and Android reads `storedProps`, which updateTimeline does not write.
 */
export function createWidget() {
  const widget = {
    storedTimeline: undefined,
    storedProps: undefined,
    updateTimeline(entries) {
      widget.storedTimeline = entries;
    },
    updateSnapshot(props) {
      widget.storedTimeline = [{ date: new Date(), props }];
      widget.storedProps = props;
    },
  };
  return widget;
}
