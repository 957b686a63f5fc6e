import { Component, createElement } from "react";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";

/** A plain view that keeps the native one's props, for a test to read and fire. */
function viewNamed(testID: string): ComponentType {
  return class extends Component {
    animateCamera(): void {}
    injectJavaScript(): void {}
    override render(): ReactNode {
      return createElement(View, { ...this.props, testID });
    }
  };
}

export const webView = { WebView: viewNamed("webView") };
export const domWebView = { WebView: viewNamed("domWebView") };
export const maps = {
  __esModule: true,
  default: viewNamed("mapKit"),
  Marker: viewNamed("marker"),
  UrlTile: viewNamed("tiles"),
};
export const dateTimePicker = {
  __esModule: true,
  default: viewNamed("dateTimePicker"),
  DateTimePickerAndroid: { open: jest.fn() },
};
