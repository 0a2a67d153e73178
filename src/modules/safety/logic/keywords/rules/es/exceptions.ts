import { terms } from '../../terms';

export const EXCEPTIONS = terms`matar a un ruisenor`;
