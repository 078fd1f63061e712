import { device } from '../device';

export const getStringAsync = async () => device.clipboard;

export async function setStringAsync(text) {
  device.clipboard = text;
  return true;
}
