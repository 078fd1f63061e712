import { device } from '../../device';

export const GoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: async () => true,
  signOut: async () => null,
  signIn: async () =>
    device.googleIdToken
      ? { type: 'success', data: { idToken: device.googleIdToken } }
      : { type: 'cancelled', data: null },
};
