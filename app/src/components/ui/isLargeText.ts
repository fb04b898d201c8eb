import { PixelRatio } from 'react-native';

/** Whether the phone's text is so large that what sits side by side should be stacked. */
export const isLargeText = () => PixelRatio.getFontScale() > 1.25;
