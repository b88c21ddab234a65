// Browsers handle gestures and the keyboard themselves, so those libraries stay out of the bundle.
export { Fragment as DeviceProviders } from 'react';
