import type { Component } from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

export interface WindowMetrics extends Size {
  fontScale?: number;
}

export const PHONE_WINDOW: WindowMetrics = { width: 390, height: 844 };
export const TABLET_WINDOW: WindowMetrics = { width: 1180, height: 820 };

/** The height reported for a view whose height depends on its content. */
const CONTENT_HEIGHT = 48;

export function setWindow(window: WindowMetrics): void {
  const metrics = { scale: 1, fontScale: 1, ...window };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Returns a style's fixed dimensions, and the window's for those that fill the parent. */
export function estimateSize(style: ViewProps['style']): Size {
  const { width, height, flex, flexGrow, top, bottom } = StyleSheet.flatten(style) ?? {};
  const window = Dimensions.get('window');
  const fillsParent = flex || flexGrow || (top !== undefined && bottom !== undefined);
  const estimatedHeight = fillsParent ? window.height : CONTENT_HEIGHT;
  return {
    width: typeof width === 'number' ? width : window.width,
    height: typeof height === 'number' ? height : estimatedHeight,
  };
}

function createLayoutEvent(size: Size): LayoutChangeEvent {
  return { nativeEvent: { layout: { x: 0, y: 0, ...size } } } as LayoutChangeEvent;
}

/**
 * Jest has no layout engine. This makes every `View` call `onLayout` with its estimated size when
 * it mounts and when that size changes, and every `ScrollView` report its content's size. That is
 * what opens sheets and sizes canvases.
 */
export function installAutomaticLayout(): void {
  const reportedSizes = new WeakMap<Component, Size>();

  function reportLayout(this: Component<ViewProps>): void {
    if (!this.props.onLayout) return;
    const size = estimateSize(this.props.style);
    const previousSize = reportedSizes.get(this);
    if (size.width === previousSize?.width && size.height === previousSize.height) return;
    reportedSizes.set(this, size);
    this.props.onLayout(createLayoutEvent(size));
  }

  Object.assign(View.prototype, {
    componentDidMount: reportLayout,
    componentDidUpdate: reportLayout,
  });
  Object.assign(ScrollView.prototype, {
    componentDidMount(this: Component<ScrollViewProps>): void {
      const { width, height } = estimateSize(this.props.contentContainerStyle);
      // A phone reports it after the commit, and the bottom sheet's handler is not set until then.
      setTimeout(() => this.props.onContentSizeChange?.(width, height));
    },
  });
}
