import { Dimensions } from 'react-native';

/** Sets the `fontScale` of `useWindowDimensions`, which a browser always reports as 1. */
export class FakeFontScale {
  scale = 1;

  constructor() {
    // Subscribes before any component does, so each of them receives the changed value.
    Dimensions.addEventListener('change', (dimensions) => {
      dimensions.window.fontScale = this.scale;
    });
  }

  setScale = (scale) => {
    this.scale = scale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
