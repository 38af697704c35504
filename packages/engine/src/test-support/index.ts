export { createSwipe, type SwipeStyle } from './create-swipe';
export { FakeTextInputHost, type HostFaults } from './fake-text-input-host';
