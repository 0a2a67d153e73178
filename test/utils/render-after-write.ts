import { renderApp } from './render-app';

/** Runs `write` in one transaction, then starts the app with the options of `renderApp`. */
export function renderAfterWrite(write, options = {}) {
  return renderApp({ ...options, arrange: ({ database }) => database.transact(write) });
}
