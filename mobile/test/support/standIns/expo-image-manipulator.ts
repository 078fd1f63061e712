export const SaveFormat = { JPEG: 'jpeg' };

/** Takes every picture for a 12-megapixel photograph, and hands the same file back. */
export const ImageManipulator = {
  manipulate: jest.fn((uri) => {
    const image = { width: 3024, height: 4032, saveAsync: jest.fn(async () => ({ uri })), release() {} };
    return { image, resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release() {} };
  }),
};
