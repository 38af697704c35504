export { FakeTextInputHost, type HostFaults } from './fake-text-input-host';
