import { device } from '../device';

export const isAvailableAsync = async () => true;
export const shareAsync = async (uri) => void device.sharedFiles.push(uri);
