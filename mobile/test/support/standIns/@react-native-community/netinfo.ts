import { device, deviceEvents, listen } from '../../device';

export default {
  configure: jest.fn(),
  refresh: async () => deviceEvents.emit('connection'),
  addEventListener(listener) {
    const report = () => listener({ isConnected: device.isOnline });
    report();
    return listen('connection', report).remove;
  },
};
