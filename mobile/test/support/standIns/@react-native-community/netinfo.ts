import { device, listen } from '../../device';

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    const report = () => listener({ isConnected: device.isOnline });
    report();
    return listen('connection', report).remove;
  },
};
