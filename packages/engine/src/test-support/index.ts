export { createSwipe, type SwipeStyle } from './create-swipe';
export { createVocabulary } from './create-vocabulary';
export { FakeTextInputHost, type HostFaults } from './fake-text-input-host';
