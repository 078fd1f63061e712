import { device } from '../device';

export const shareAsync = async (uri) => void device.sharedFiles.push(uri);
