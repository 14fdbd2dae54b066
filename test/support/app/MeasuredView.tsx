import { Component, createElement } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';

/** The size that every view with an `onLayout` handler reports in Jest. */
export const MEASURED_LAYOUT = { x: 0, y: 0, width: 360, height: 600 };

/** Jest has no layout engine, and sheets and the gamepad wait for a layout event. */
export class MeasuredView extends Component<ViewProps> {
  measure = jest.fn();
  measureInWindow = jest.fn();
  measureLayout = jest.fn();
  setNativeProps = jest.fn();

  override componentDidMount() {
    const event = { nativeEvent: { layout: MEASURED_LAYOUT }, persist: () => undefined };
    this.props.onLayout?.(event as LayoutChangeEvent);
  }

  override render() {
    return createElement('View', this.props);
  }
}
