import { device } from '../device';

export async function setStringAsync(text) {
  device.clipboard = text;
  return true;
}
