import { takePicked } from '../device';

export const getDocumentAsync = jest.fn(takePicked);
