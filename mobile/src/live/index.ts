export { newerOf, type ShowChange, withChanges } from './changes';
export { listenLive, useLiveEvents } from './listeners';
export { useLiveStore, useLiveWatch } from './liveStore';
export { reportShow } from './showNews';
export { reconnectNow, useLiveConnection } from './useLiveConnection';
