import { Component, createElement } from 'react';
import type { LayoutChangeEvent, MeasureInWindowOnSuccessCallback, ViewProps } from 'react-native';

/** The size that every view with an `onLayout` handler reports in Jest. */
export const MEASURED_LAYOUT = { x: 0, y: 0, width: 360, height: 600 };

// `jest.fn()` for each method of each view would cost more than the render.
const ignoreCall = () => undefined;

/** Jest has no layout engine, and sheets and the gamepad wait for a layout event. */
export class MeasuredView extends Component<ViewProps> {
  measure = ignoreCall;
  measureLayout = ignoreCall;
  setNativeProps = ignoreCall;

  measureInWindow(onMeasured: MeasureInWindowOnSuccessCallback): void {
    const { x, y, width, height } = MEASURED_LAYOUT;
    onMeasured(x, y, width, height);
  }

  override componentDidMount() {
    const event = { nativeEvent: { layout: MEASURED_LAYOUT }, persist: () => undefined };
    this.props.onLayout?.(event as LayoutChangeEvent);
  }

  override render() {
    return createElement('View', this.props);
  }
}
