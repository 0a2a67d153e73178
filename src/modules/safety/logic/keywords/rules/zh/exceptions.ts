import { terms } from '../../terms';

export const EXCEPTIONS = terms`操场, 体操`;
