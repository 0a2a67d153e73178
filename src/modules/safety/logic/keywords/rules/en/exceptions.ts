import { terms } from '../../terms';

export const EXCEPTIONS = terms`killer whale[s], moby dick`;
